import type { DateSpan } from '@/domain/dates';
import { pureAlcoholGrams } from '@/domain/grams';
import type { Entry } from '@/domain/records';

import type { Sql } from './connection';

/** Grams are left out: they are worked out on every write, so they cannot go stale. */
export type EntryFields = Omit<Entry, 'grams'>;

const SELECT_ENTRY = 'SELECT id, date, time, label, volumeMl, abvPercent, grams FROM entry';

function columnValues(entry: EntryFields, writtenAt: number): (string | number)[] {
  const { id, date, time, label, volumeMl, abvPercent } = entry;
  return [id, date, time, label, volumeMl, abvPercent, pureAlcoholGrams(entry), writtenAt];
}

export async function insertEntry(
  sql: Sql,
  entry: EntryFields,
  presetId: string | null,
  createdAt: number,
): Promise<void> {
  await sql.run(
    `INSERT INTO entry
       (id, date, time, label, volumeMl, abvPercent, grams, createdAt, updatedAt, presetId)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?8, ?9)`,
    [...columnValues(entry, createdAt), presetId],
  );
}

export async function updateEntry(sql: Sql, entry: EntryFields, updatedAt: number): Promise<void> {
  await sql.run(
    `UPDATE entry
     SET date = ?2, time = ?3, label = ?4, volumeMl = ?5, abvPercent = ?6, grams = ?7, updatedAt = ?8
     WHERE id = ?1`,
    columnValues(entry, updatedAt),
  );
}

/** Resolves to whether the entry was there. */
export async function deleteEntry(sql: Sql, id: string): Promise<boolean> {
  return (await sql.run('DELETE FROM entry WHERE id = ?', [id])) > 0;
}

export async function findEntry(sql: Sql, id: string): Promise<Entry | undefined> {
  const [entry] = await sql.all<Entry>(`${SELECT_ENTRY} WHERE id = ?`, [id]);
  return entry;
}

/** Oldest first. */
export function readEntries(sql: Sql, { from, to }: DateSpan): Promise<Entry[]> {
  return sql.all<Entry>(
    `${SELECT_ENTRY} WHERE date BETWEEN ? AND ? ORDER BY date, time, createdAt, rowid`,
    [from, to],
  );
}
