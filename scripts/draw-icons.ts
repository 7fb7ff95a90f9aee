import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/palette';
import { launchOptions } from '@/e2e/support/chromium';

// A measuring glass. At scale 1 it stays inside the circle that Android never masks.
const glass = (ink: string, scale: number): string => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke="${ink}" stroke-width="30"
     stroke-linecap="round" stroke-linejoin="round">
    <path d="M-165-205H165L127 165Q123 205 83 205H-83Q-123 205-127 165Z" />
    <path d="M-156-120H-65M-148-40H-95" />
    <path d="M-92 48H92L81 156H-81Z" fill="${ink}" stroke-width="18" />
  </g>`;

const { light, dark } = PALETTES;
const PICTURES = {
  icon: { ground: light.page, drawing: glass(light.ink, 1.45) },
  'icon-dark': { ground: dark.page, drawing: glass(dark.ink, 1.45) },
  mark: { ground: 'none', drawing: glass(light.ink, 1) },
  'mark-dark': { ground: 'none', drawing: glass(dark.ink, 1) },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, { ground, drawing }] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="1024" height="1024" style="display:block">
        <rect width="1024" height="1024" fill="${ground}" />${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
