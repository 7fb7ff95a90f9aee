import { randomUUID } from 'expo-crypto';

import type { Drink, Preset } from '@/domain/records';
import { SHIPPED_PRESETS } from '@/domain/shipped-presets';
import { text } from '@/locales/en';

import type { Sql } from './connection';

export function readPresets(sql: Sql): Promise<Preset[]> {
  return sql.all<Preset>(
    'SELECT id, label, volumeMl, abvPercent, defaultKey FROM preset ORDER BY sortOrder',
  );
}

/** Resolves to false, and writes nothing, when `defaultKey` is already in the list. */
export async function appendPreset(
  sql: Sql,
  { label, volumeMl, abvPercent }: Drink,
  defaultKey: string | null = null,
): Promise<boolean> {
  const changed = await sql.run(
    `INSERT INTO preset (id, label, volumeMl, abvPercent, defaultKey, isDefault, sortOrder)
     VALUES (?1, ?2, ?3, ?4, ?5, ?5 IS NOT NULL, (SELECT ifnull(max(sortOrder) + 1, 0) FROM preset))
     ON CONFLICT (defaultKey) DO NOTHING`,
    [randomUUID(), label, volumeMl, abvPercent, defaultKey],
  );
  return changed > 0;
}

/** Resolves to how many were missing. */
export async function appendShippedPresets(sql: Sql): Promise<number> {
  let added = 0;
  for (const { key, kind, ...amounts } of SHIPPED_PRESETS) {
    if (await appendPreset(sql, { label: text.shippedLabels[kind], ...amounts }, key)) added += 1;
  }
  return added;
}

/** Resolves to whether the preset was there. */
export async function updatePreset(sql: Sql, id: string, drink: Drink): Promise<boolean> {
  const changed = await sql.run(
    'UPDATE preset SET label = ?, volumeMl = ?, abvPercent = ? WHERE id = ?',
    [drink.label, drink.volumeMl, drink.abvPercent, id],
  );
  return changed > 0;
}

export async function deletePreset(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM preset WHERE id = ?', [id]);
}

export async function writePresetOrder(sql: Sql, ids: readonly string[]): Promise<void> {
  await sql.run(
    `UPDATE preset SET sortOrder = place.key
     FROM json_each(?) AS place WHERE place.value = preset.id`,
    [JSON.stringify(ids)],
  );
}
