import type { Settings } from '@/domain/records';

import type { Sql } from './connection';
import { StorageFailure } from './storage-failure';

type SettingsRow = Omit<Settings, 'unlocked'> & { unlocked: 0 | 1 };

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.all<SettingsRow>(
    'SELECT dailyGoalG, weeklyGoalG, weekStart, unlocked, unlockCheckedAt FROM settings',
  );
  if (!row) throw new StorageFailure('damaged');
  return { ...row, unlocked: row.unlocked === 1 };
}

export async function writeSettings(sql: Sql, settings: Settings): Promise<void> {
  const { dailyGoalG, weeklyGoalG, weekStart, unlocked, unlockCheckedAt } = settings;
  await sql.run(
    `UPDATE settings
     SET dailyGoalG = ?, weeklyGoalG = ?, weekStart = ?, unlocked = ?, unlockCheckedAt = ?`,
    [dailyGoalG, weeklyGoalG, weekStart, unlocked, unlockCheckedAt],
  );
}

/** Resolves to true once in a log's life. */
export async function claimSeeding(sql: Sql): Promise<boolean> {
  return (await sql.run('UPDATE settings SET seeded = 1 WHERE seeded = 0')) > 0;
}
