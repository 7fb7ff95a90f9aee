import { chooseBilling } from './choose-billing';
import { StoreBilling } from './store-billing';

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('a release build gets the real store, even with no module and a cached unlock', async () => {
  globalThis.__DEV__ = false;
  const billing = chooseBilling(true);
  expect(billing).toBeInstanceOf(StoreBilling);
  await expect(billing.buy()).rejects.toThrow('no store module');
});

test('development gets the stand-in, which remembers its purchase', async () => {
  expect(chooseBilling(false).isTest).toBe(true);
  expect(await chooseBilling(true).isOwned()).toBe(true);
});
