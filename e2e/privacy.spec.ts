import { existsSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from './support/app';
import { ORDINARY_LOG, tour } from './support/tour';

test('no screen requests anything but the files of the app', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.startWith(ORDINARY_LOG);
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`SOCKET ${socket.url()}`));

  await app.start();
  await tour(app, () => undefined);
  await app.press('Back');
  await app.press('Restore purchase');
  // Long enough for any polling to show itself.
  await page.clock.runFor('05:00');

  const ownPrefix = `GET ${baseURL}/`;
  const isOwnFile = (request) =>
    request.startsWith(ownPrefix) && existsSync(`dist/${request.slice(ownPrefix.length)}`);
  expect(requests.filter((request) => !isOwnFile(request))).toEqual([]);
  expect(requests.filter((request) => request === ownPrefix)).toHaveLength(1);
  expect(requests).toContainEqual(expect.stringMatching(/\.wasm$/));
});
