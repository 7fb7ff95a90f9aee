import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { StoreBilling } from '@/services/billing/store-billing';
import { fakeNativeStore } from '@/testing/native-store';
import { button, goOffline, id, launch, press, setAppState, settle } from '@/testing/screen';
import { disk } from '@/testing/sqlite';

const UNAVAILABLE = 'Store unavailable, try again later.';
const OWNER = { settings: { unlocked: 1 } };
const cache = () => disk.contents().settings[0];

async function openSheet(options) {
  const app = await launch(options);
  await press('Settings');
  await press('Export CSV');
  return app;
}

test('a locked feature opens the sheet, and buying unlocks', async () => {
  const { clock } = await openSheet();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/^Test purchase/)).toBeOnTheScreen();
  await press('Buy');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  expect(cache()).toMatchObject({ unlocked: 1, unlockCheckedAt: clock.epochMs });
});

test.each([
  ['cancelled', undefined],
  ['pending', 'Purchase pending'],
  ['failed', 'Your card was declined.'],
  ['unreachable', UNAVAILABLE],
])('a %s purchase shows %j and stays locked', async (outcome, message) => {
  await openSheet({ billing: new StoreBilling(fakeNativeStore({ outcome })) });
  await press('Buy');
  expect(screen.queryByRole('alert')?.props.children).toBe(message);
  expect(button('Buy')).toBeEnabled();
  expect(cache().unlocked).toBe(0);
});

test('a real store shows its own price in Settings, and no test note', async () => {
  await launch({ billing: new StoreBilling(fakeNativeStore()) });
  await press('Settings');
  expect(screen.queryByText(/Test purchase/)).toBeNull();
  await press('Unlock export & range summary, ¥480');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

test.each(['Buy', 'Restore purchase'])('offline, %s does not try the store', async (name) => {
  const store = fakeNativeStore();
  await openSheet({ billing: new StoreBilling(store) });
  goOffline();
  await press(name);
  expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
  expect(store.purchase).not.toHaveBeenCalled();
  expect(store.sync).not.toHaveBeenCalled();
});

test('a release build with no store module is unavailable', async () => {
  await openSheet({ billing: new StoreBilling(null) });
  await press('Buy');
  expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
});

test('Restore says when there is nothing, and unlocks when there is', async () => {
  const { billing } = await openSheet();
  await press('Restore purchase');
  expect(screen.getByRole('alert')).toHaveTextContent('No earlier purchase was found');
  billing.script.owned = true;
  await press('Restore purchase');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

test('a pending purchase unlocks by itself, and a refund locks again', async () => {
  const store = fakeNativeStore({ outcome: 'pending' });
  await openSheet({ billing: new StoreBilling(store) });
  await press('Buy');
  act(() => store.changeOwnership(true));
  await settle();
  await press('Range Summary');
  expect(id('range-total')).toBeOnTheScreen();

  store.held = [];
  await setAppState('active');
  expect(screen.getByText('Unlock export & range summary')).toBeOnTheScreen();
});

describe('the check at launch', () => {
  test.each([
    ['keeps the cache when the store is unreachable', OWNER, { outcome: 'unreachable' }, 1],
    ['locks after a refund', OWNER, { owned: false }, 0],
    ['unlocks after a reinstall', {}, { owned: true }, 1],
  ])('%s', async (_name, log, script, unlocked) => {
    await launch({ log, script });
    expect(cache().unlocked).toBe(unlocked);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('never delays logging, and its late answer does not undo a purchase', async () => {
    const store = fakeNativeStore();
    let answerCheck;
    store.purchases.mockReturnValueOnce(new Promise((resolve) => (answerCheck = resolve)));
    await launch({ billing: new StoreBilling(store) });
    await press('Beer 350 ml, 5 %');
    expect(id('day-total')).toHaveTextContent('14.0 g');

    await press('Settings');
    await press(/^Unlock export/);
    answerCheck({ status: 'ok', purchases: [] });
    await settle();
    expect(cache().unlocked).toBe(1);
  });
});
