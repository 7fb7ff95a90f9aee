import { randomUUID } from 'expo-crypto';

import { recordDateProblem } from '@/domain/date-rules';
import type { CalendarDate, ClockTime } from '@/domain/dates';
import { type Drink, isSameDrink, type Preset } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import type { Sql } from '@/services/database/connection';
import { type DayMark, deleteMark, insertMark } from '@/services/database/days';
import {
  deleteEntry,
  type EntryFields,
  findEntry,
  insertEntry,
  updateEntry,
} from '@/services/database/entries';
import { appendPreset } from '@/services/database/presets';

import type { LogStore } from './log-store';
import { selectedDate, type Snapshot } from './snapshot';

/** What a save did: enough to word its toast and to undo it. */
export interface Receipt {
  entry: EntryFields;
  removedMark: DayMark | undefined;
}

export interface EntryDraft {
  /** Absent for a new entry. */
  id?: string;
  drink: Drink;
  /** Absent for the selected date and the time of saving. */
  when?: { date: CalendarDate; time: ClockTime };
  saveAsPreset: boolean;
}

function checkDate(date: CalendarDate, current: Snapshot, savedDate?: CalendarDate): void {
  const problem = recordDateProblem(date, current.now.date, savedDate);
  if (problem) throw new Refusal(problem);
}

function entryAtPresent(drink: Drink, current: Snapshot): EntryFields {
  return { ...drink, id: randomUUID(), date: selectedDate(current), time: current.now.time };
}

async function addEntry(
  sql: Sql,
  current: Snapshot,
  entry: EntryFields,
  presetId: string | null,
): Promise<Receipt> {
  checkDate(entry.date, current);
  await insertEntry(sql, entry, presetId, current.now.epochMs);
  return { entry, removedMark: await deleteMark(sql, entry.date) };
}

async function rewriteEntry(sql: Sql, current: Snapshot, entry: EntryFields): Promise<Receipt> {
  const saved = await findEntry(sql, entry.id);
  if (!saved) throw new Refusal('gone');
  checkDate(entry.date, current, saved.date);
  await updateEntry(sql, entry, current.now.epochMs);
  return { entry, removedMark: await deleteMark(sql, entry.date) };
}

export function logPreset(store: LogStore, preset: Preset): Promise<Receipt> {
  return store.change((sql, current) =>
    addEntry(sql, current, entryAtPresent(preset, current), preset.id),
  );
}

export function saveEntry(store: LogStore, draft: EntryDraft): Promise<Receipt> {
  const { id, drink, when, saveAsPreset } = draft;
  return store.change(
    async (sql, current) => {
      if (saveAsPreset && !current.presets.some((preset) => isSameDrink(preset, drink))) {
        await appendPreset(sql, drink);
      }
      const entry = { ...entryAtPresent(drink, current), ...when };
      return id === undefined
        ? addEntry(sql, current, entry, null)
        : rewriteEntry(sql, current, { ...entry, id });
    },
    saveAsPreset ? ['days', 'presets'] : ['days'],
  );
}

/** Takes back one tap. Its mark returns too, unless another drink has joined the day. */
export function undoLog(store: LogStore, { entry, removedMark }: Receipt): Promise<void> {
  return store.change(async (sql) => {
    if ((await deleteEntry(sql, entry.id)) && removedMark) await insertMark(sql, removedMark);
  });
}

export async function removeEntry(store: LogStore, id: string): Promise<void> {
  await store.change((sql) => deleteEntry(sql, id));
}

export function markAlcoholFree(store: LogStore): Promise<void> {
  return store.change(async (sql, current) => {
    const date = selectedDate(current);
    checkDate(date, current);
    const marked = await insertMark(sql, { date, createdAt: current.now.epochMs });
    if (!marked) throw new Refusal('dayHasEntries');
  });
}

export async function removeMark(store: LogStore): Promise<void> {
  await store.change((sql, current) => deleteMark(sql, selectedDate(current)));
}
