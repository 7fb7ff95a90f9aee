import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { File, files } from '@/testing/file-system';
import { drinkOn } from '@/testing/log-file';
import { button, id, launch, press, settle, tap, type } from '@/testing/screen';
import { disk } from '@/testing/sqlite';
import { TODAY } from '@/testing/store';

async function openSettings(settings) {
  const entries = [drinkOn('2027-01-03', 500), drinkOn(TODAY)];
  const app = await launch({ log: { entries, settings } });
  await press('Settings');
  return app;
}

test('goals start blank with no suggestion, and show on Today in one style', async () => {
  await openSettings();
  for (const field of ['field-daily-goal', 'field-weekly-goal']) {
    expect(id(field)).toHaveDisplayValue('');
    expect(id(field)).not.toHaveProp('placeholder');
  }
  await type('field-daily-goal', '20 g');
  await type('field-weekly-goal', '11,5');
  await press('Back');
  expect(id('daily-goal')).toHaveTextContent('Goal −6.0 g');
  expect(id('weekly-goal')).toHaveTextContent('Goal +2.5 g');
  expect(id('daily-goal').props.style).toEqual(id('weekly-goal').props.style);
});

test('invalid text keeps the earlier goal, and blank unsets it', async () => {
  await openSettings({ dailyGoalG: 20 });
  await type('field-daily-goal', '1000.1');
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 1000 g.*The goal is 20 g/);
  expect(disk.contents().settings[0].dailyGoalG).toBe(20);
  await type('field-daily-goal', '');
  await press('Back');
  expect(screen.queryByTestId('daily-goal')).toBeNull();
});

test('a goal that cannot be saved says so', async () => {
  await openSettings();
  disk.failNext(/UPDATE settings/);
  await type('field-daily-goal', '20');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
});

test('the week start changes the week total', async () => {
  await openSettings();
  expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
  await tap(screen.getByRole('radio', { name: 'Sunday' }));
  await press('Back');
  expect(id('week-total')).toHaveTextContent('34.0 g');
});

test('About gives the formula and says where the only copy is', async () => {
  await openSettings();
  expect(screen.getByText('grams = ml × % ÷ 100 × 0.8')).toBeOnTheScreen();
  expect(screen.getByText(/only copy of your log is on this phone/)).toBeOnTheScreen();
});

test('export shows that it is working, shares one file and removes earlier ones', async () => {
  const { clock } = await openSettings({ unlocked: 1 });
  await press('Export CSV');
  clock.passHours(24);
  const exportButton = button('Export CSV');
  fireEvent.press(exportButton);
  fireEvent.press(exportButton);
  expect(exportButton).toBeBusy();
  await settle();

  const uri = 'file:///cache/exports/alcohol_log_20270107.csv';
  expect([...files.keys()]).toEqual([uri]);
  expect(files.get(uri).toString()).toMatch(/^\uFEFFdate,.*Beer,350,5,14.00,logged\r\n$/s);
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(shareAsync).toHaveBeenLastCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(exportButton).not.toBeBusy();
});

test('a file that cannot be written is not shared', async () => {
  await openSettings({ unlocked: 1 });
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await press('Export CSV');
  expect(screen.getByRole('alert')).toHaveTextContent('Could not create export file');
  expect(shareAsync).not.toHaveBeenCalled();
});
