import { test } from './support/app';
import { EXTREME_LOG, ORDINARY_LOG, setTextScale, tour } from './support/tour';

const LOOKS = [
  { name: 'light', width: 375, height: 667, colorScheme: 'light', log: ORDINARY_LOG, scale: 1 },
  { name: 'dark', width: 375, height: 667, colorScheme: 'dark', log: ORDINARY_LOG, scale: 1 },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', log: EXTREME_LOG, scale: 1 },
  { name: 'large-text', width: 320, height: 1000, colorScheme: 'dark', log: EXTREME_LOG, scale: 2 },
];

// Not a check: `npm run screenshots` writes these for a person to look at.
for (const { name, width, height, colorScheme, log, scale } of LOOKS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });
    test('pictures of every screen', async ({ app, page, context }) => {
      await setTextScale(page, scale);
      await app.startWith(log);
      await tour(app, async (screen) => {
        await page.evaluate(() => document.fonts.ready);
        await page.screenshot({ path: `build/screenshots/${name}/${screen}.png` });
      });

      const secondTab = await context.newPage();
      await secondTab.goto('/');
      await secondTab.getByRole('alert').waitFor();
      await secondTab.screenshot({ path: `build/screenshots/${name}/failure.png` });
    });
  });
}
