import { fakeNativeStore } from '@/testing/native-store';

import { ScriptedBilling } from './scripted-billing';
import { StoreBilling, UNLOCK_PRODUCT_ID } from './store-billing';

function standIn(script) {
  const billing = new ScriptedBilling({ owned: false, ...script });
  return { billing, store: billing };
}

function adapter(script) {
  const store = fakeNativeStore(script);
  return { billing: new StoreBilling(store), store };
}

const everyCall = (billing) =>
  Promise.allSettled([billing.getProduct(), billing.buy(), billing.restore(), billing.isOwned()]);
const ALL_REJECTED = Array(4).fill({ status: 'rejected' });

describe.each([
  ['the stand-in', standIn],
  ['the store adapter', adapter],
])('the billing contract: %s', (_name, make) => {
  test('gives a price', async () => {
    expect(await make().billing.getProduct()).toMatch(/\d/);
  });

  test.each([
    ['purchased', true],
    ['cancelled', false],
    ['pending', false],
  ])('a %s purchase leaves ownership %s', async (outcome, owned) => {
    const { billing } = make({ outcome });
    expect(await billing.isOwned()).toBe(false);
    expect(await billing.buy()).toEqual({ kind: outcome });
    expect([await billing.isOwned(), await billing.restore()]).toEqual([owned, owned]);
  });

  test('a failure has a message', async () => {
    expect(await make({ outcome: 'failed' }).billing.buy()).toEqual({
      kind: 'failed',
      message: expect.stringContaining('declined'),
    });
  });

  test('an unreachable store rejects, and never says "not owned"', async () => {
    const { billing } = make({ owned: true, outcome: 'unreachable' });
    expect(await everyCall(billing)).toMatchObject(ALL_REJECTED);
  });

  test('a late approval and a refund reach the listener until it leaves', async () => {
    const { billing, store } = make({ outcome: 'pending' });
    const listener = jest.fn();
    const leave = billing.subscribe(listener);
    await billing.buy();
    for (const owned of [true, false]) {
      store.changeOwnership(owned);
      expect(await billing.isOwned()).toBe(owned);
    }
    leave();
    store.changeOwnership(true);
    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('the store adapter', () => {
  test('finishes a purchase once, and not while it is pending', async () => {
    const { billing, store } = adapter({ outcome: 'pending' });
    await billing.buy();
    expect(store.purchase).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID);
    expect(store.finish).not.toHaveBeenCalled();

    store.changeOwnership(true);
    await billing.isOwned();
    await billing.isOwned();
    expect(store.finish.mock.calls).toEqual([['token-1']]);
  });

  test('unlocks when finishing fails, and finishes at the next check', async () => {
    const { billing, store } = adapter();
    store.finish.mockResolvedValueOnce({ status: 'unavailable' });
    expect(await billing.buy()).toEqual({ kind: 'purchased' });
    await billing.isOwned();
    expect(store.held).toMatchObject([{ finished: true }]);
  });

  test.each([
    [{ status: 'alreadyOwned' }, { kind: 'purchased' }],
    [{ status: 'pending' }, { kind: 'pending' }],
    [
      { status: 'failed' },
      { kind: 'failed', message: 'The store could not complete the purchase.' },
    ],
  ])('reads %j as %j', async (reply, outcome) => {
    const { billing, store } = adapter({ owned: true });
    store.purchase.mockResolvedValueOnce(reply);
    expect(await billing.buy()).toEqual(outcome);
  });

  test('an unverified purchase neither unlocks nor locks', async () => {
    const { billing, store } = adapter({ outcome: 'unverified' });
    expect(await billing.buy()).toMatchObject({ kind: 'failed' });
    await expect(billing.isOwned()).rejects.toThrow('could not be verified');
    expect(store.finish).not.toHaveBeenCalled();
  });

  test('only Restore may ask for a password, and declining it is no error', async () => {
    const { billing, store } = adapter({ owned: true });
    await billing.isOwned();
    expect(store.sync).not.toHaveBeenCalled();
    store.sync.mockResolvedValueOnce({ status: 'cancelled' });
    expect(await billing.restore()).toBe(true);
  });

  test('without its native module, is unreachable', async () => {
    expect(await everyCall(new StoreBilling(null))).toMatchObject(ALL_REJECTED);
  });
});
