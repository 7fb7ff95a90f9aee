import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { text } from '@/locales/en';
import { healthyLog, SPOILED_LOGS } from '@/testing/spoiled-logs';

import { App, test } from './support/app';
import { readLogFile } from './support/browser-storage';

for (const [name, kind, spoil] of SPOILED_LOGS) {
  test(`a log ${name} gets a message and is left byte for byte`, async ({ app, page }) => {
    const file = spoil(await healthyLog());
    await app.install(file);
    await page.goto('/');
    await expect(app.text(text.failure[kind].title)).toBeVisible();
    await Promise.all([page.waitForEvent('load'), app.press('Try again')]);
    await expect(app.text(text.failure[kind].title)).toBeVisible();
    expect((await readLogFile(page)).equals(file)).toBe(true);
  });
}

test('a format-1 log opens in the browser', async ({ app }) => {
  await app.install(await readFile('testing/formats/format-1.db'));
  await app.start();
  await expect(app.id('daily-goal')).toHaveText('Goal +15.1 g');
  await expect(app.id('preset-tile').first()).toContainText('Cider');
});

test('a second tab says that the log is open elsewhere', async ({ app, page, context }) => {
  await app.start();
  await app.tile('Beer 350').click();
  await expect(app.id('toast')).toBeVisible();

  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('The log is open elsewhere')).toBeVisible();
  await page.close();
  await second.press('Try again');
  await expect(second.id('day-total')).toHaveText('14.0 g');
});
