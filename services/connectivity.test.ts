import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';

import { isOffline } from './connectivity';

const native = NativeModules.RNCNetInfo;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});
afterEach(() => jest.useRealTimers());

test.each([
  [true, false],
  [null, false],
  [false, true],
])('isConnected %s means offline is %s', async (isConnected, offline) => {
  native.getCurrentState.mockResolvedValue({ type: 'other', isConnected });
  expect(await isOffline()).toBe(offline);
});

test('on iOS, asking fetches nothing, though NetInfo would by default', async () => {
  expect(Platform.OS).toBe('ios');
  await isOffline();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(fetch).not.toHaveBeenCalled();

  NetInfo.configure({});
  await isOffline();
  expect(fetch).toHaveBeenCalled();
});
