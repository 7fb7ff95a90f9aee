import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo, Platform } from 'react-native';

import { drinkOn } from '@/testing/log-file';
import { button, id, launch, press, setAppState, settle } from '@/testing/screen';
import { disk } from '@/testing/sqlite';
import { testClock, TODAY } from '@/testing/store';

const BEER = 'Beer 350 ml, 5 %';
const haptic = Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync;
const rows = () => screen.queryAllByTestId('entry-row');

test('a fresh install is blank, with eight tiles and nothing about goals or purchases', async () => {
  await launch();
  expect(id('selected-date')).toHaveTextContent('Today, Wed 6 Jan');
  expect(id('day-total')).toHaveTextContent('—');
  expect(id('day-state')).toHaveTextContent('Nothing recorded');
  expect(screen.getAllByTestId('preset-tile')).toHaveLength(8);
  expect(button('Next day')).toBeDisabled();
  expect(screen.queryByText(/goal|unlock|purchase/i)).toBeNull();
  expect(hideSplash).toHaveBeenCalled();
});

test('a tap logs a drink, with a haptic and a toast', async () => {
  await launch();
  await press(BEER);
  await press('Sake (one gō) 180 ml, 15 %');
  expect(id('day-total')).toHaveTextContent('35.6 g');
  expect(id('week-total')).toHaveTextContent('35.6 g');
  expect(rows()[0]).toHaveTextContent('Sake (one gō)21.6 g180 ml · 15 %21:05');
  expect(id('toast')).toHaveTextContent(/^Sake \(one gō\) 180 ml logged · 21.6 g/);
  expect(screen.queryByRole('button', { name: 'Mark alcohol-free' })).toBeNull();
  expect(haptic).toHaveBeenCalledTimes(2);
});

test('50 taps with no pause are 50 drinks, and Undo takes back the last', async () => {
  await launch();
  const tile = button(BEER);
  for (let count = 0; count < 50; count++) fireEvent.press(tile);
  await settle();
  expect(id('day-state')).toHaveTextContent('50 drinks');
  await press('Undo');
  expect(id('day-total')).toHaveTextContent('686.0 g');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('each toast gets its own 4 s', async () => {
  await launch();
  await press(BEER);
  await settle(3000);
  await press(BEER);
  await settle(3800);
  expect(button('Undo')).toBeOnTheScreen();
  await settle(300);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('with a screen reader the toast is announced and stays', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await launch();
  await press(BEER);
  await settle(15_000);
  expect(button('Undo')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Beer 350 ml logged.*Undo/),
  );
});

test('a mark is set, removed by a drink, restored by Undo and removed by hand', async () => {
  await launch();
  await press('Mark alcohol-free');
  expect(id('day-total')).toHaveTextContent('0.0 g');
  await press(BEER);
  expect(screen.getByText('Alcohol-free mark removed')).toBeOnTheScreen();
  await press('Undo');
  expect(id('day-state')).toHaveTextContent('Alcohol-free');
  await press('Remove mark');
  expect(id('day-state')).toHaveTextContent('Nothing recorded');
});

test('a past date is named in the toast and the week, with one tap back', async () => {
  await launch({ log: { entries: [drinkOn('2026-12-28'), drinkOn('2027-01-04')] } });
  for (let step = 0; step < 3; step++) await press('Previous day');
  await press(BEER);
  expect(id('toast')).toHaveTextContent(/Sun 3 Jan/);
  expect(screen.getByText('Week of 28 Dec 2026')).toBeOnTheScreen();
  expect(id('week-total')).toHaveTextContent('28.0 g');
  await press(/Back to today/);
  expect(id('week-total')).toHaveTextContent('14.0 g');
});

test('bars speak their date, state and grams, and are proportional', async () => {
  const entries = [drinkOn('2027-01-01', 700), drinkOn(TODAY)];
  await launch({ log: { entries, marks: ['2027-01-02'] } });
  const bars = screen.getAllByTestId('day-bar');
  expect(bars).toHaveLength(7);
  expect(bars[0]).toHaveAccessibleName('Thursday, December 31: Nothing recorded');
  expect(bars[1]).toHaveAccessibleName('Friday, January 1: 28.0 g, 1 drink');
  expect(bars[2]).toHaveAccessibleName('Saturday, January 2: Alcohol-free');
  const heights = screen.UNSAFE_getAllByType('RNSVGRect').map(({ props }) => props.height);
  expect(heights).toEqual([60, 30]);
});

test('with no presets it says so, and Custom remains', async () => {
  await launch({ log: { presets: [] } });
  expect(screen.getByText('No frequent drinks — add one in Presets.')).toBeOnTheScreen();
  expect(button('Custom')).toBeEnabled();
});

test('a date after today can be reached but takes nothing new', async () => {
  await launch({ log: { entries: [drinkOn('2027-01-07')] } });
  await press('Next day');
  expect(rows()).toHaveLength(1);
  for (const name of [BEER, 'Custom', 'Next day']) expect(button(name)).toBeDisabled();
});

test.each([
  ['disk I/O error', /Could not save, so nothing was changed/],
  ['database or disk is full', /the storage is full/],
])('a write that fails with "%s" changes nothing and says so', async (cause, message) => {
  await launch();
  await press(BEER);
  disk.failNext(/COMMIT/, cause);
  await press(BEER);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(id('day-total')).toHaveTextContent('14.0 g');
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(haptic).toHaveBeenCalledTimes(1);

  await press(BEER);
  expect(id('day-total')).toHaveTextContent('28.0 g');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['Undo', /DELETE FROM entry/],
  ['Previous day', /SELECT/],
])('a failed %s shows its error and keeps the day', async (name, statement) => {
  await launch();
  await press(BEER);
  disk.failNext(statement);
  await press(name);
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not/);
  expect(id('day-total')).toHaveTextContent('14.0 g');
});

describe('the right day', () => {
  test('left open, Today turns over at midnight', async () => {
    const { clock } = await launch({ clock: testClock(`${TODAY}T23:59`) });
    await press(BEER);
    clock.epochMs += 60_000;
    await settle(60_000);
    expect(id('selected-date')).toHaveTextContent('Today, Thu 7 Jan');
    await press(BEER);
    expect(disk.contents().entry.map(({ date }) => date)).toEqual([TODAY, '2027-01-07']);
  });

  test('back from the background after midnight, it is on the new date', async () => {
    const { clock } = await launch({ clock: testClock(`${TODAY}T23:58`) });
    await setAppState('background');
    clock.epochMs += 5 * 60_000;
    await setAppState('active');
    expect(id('selected-date')).toHaveTextContent('Today, Thu 7 Jan');
  });

  test.each([
    [9, 'Settings', 'Settings', 'Yesterday, Tue 5 Jan'],
    [10, 'Settings', 'Alcohol Log', 'Today, Wed 6 Jan'],
    [10, 'Custom', 'New entry', 'Yesterday, Tue 5 Jan'],
  ])('after %s minutes away from %s it shows %s', async (minutes, opened, title, date) => {
    const { clock } = await launch();
    await press('Previous day');
    await press(opened);
    await setAppState('background');
    clock.epochMs += minutes * 60_000;
    await setAppState('active');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    const selected = screen.getByTestId('selected-date', { includeHiddenElements: true });
    expect(selected).toHaveTextContent(date);
  });
});
