/** A fake of modules/store-billing's native side, built from its StoreReply type. */
export function fakeNativeStore({ owned = false, outcome = 'purchased' } = {}) {
  const listeners = new Set();
  const purchase = (state, finished = false) => ({ token: 'token-1', state, finished });
  const reply = (fields) =>
    outcome === 'unreachable' ? { status: 'unavailable' } : { status: 'ok', ...fields };

  const store = {
    held: owned ? [purchase('purchased', true)] : [],
    price: jest.fn(async () => reply({ price: '¥480' })),
    purchases: jest.fn(async () => reply({ purchases: structuredClone(store.held) })),
    sync: jest.fn(async () => reply()),
    purchase: jest.fn(async () => {
      if (outcome === 'cancelled') return { status: 'cancelled' };
      if (outcome === 'failed') return { status: 'failed', message: 'Your card was declined.' };
      if (outcome !== 'unreachable') store.held = [purchase(outcome)];
      return store.purchases();
    }),
    finish: jest.fn(async (token) => {
      for (const held of store.held) held.finished ||= held.token === token;
      return reply();
    }),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    changeOwnership(nowOwned) {
      store.held = [purchase(nowOwned ? 'purchased' : 'revoked')];
      listeners.forEach((listener) => listener());
    },
  };
  return store;
}
