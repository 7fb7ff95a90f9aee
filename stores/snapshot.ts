import {
  ALL_DATES,
  type CalendarDate,
  type DateSpan,
  lastSevenDays,
  type Moment,
  spanContains,
  weekOf,
} from '@/domain/dates';
import type { Entry, Preset, RecordedDay, Settings } from '@/domain/records';
import type { Sql } from '@/services/database/connection';
import { readDays } from '@/services/database/days';
import { readEntries } from '@/services/database/entries';

/** Everything that decides which dates are on screen. */
export interface Viewpoint {
  now: Moment;
  /** Null follows the clock. */
  chosenDate: CalendarDate | null;
  settings: Settings;
}

export interface DatesOnScreen {
  /** The last seven days, and any later ones that travel left behind. */
  recentDays: RecordedDay[];
  week: DateSpan;
  weekDays: RecordedDay[];
  /** Those of the selected date, newest first. */
  entries: Entry[];
}

/** What screens read. It only ever holds committed data. */
export interface Snapshot extends Viewpoint, DatesOnScreen {
  presets: Preset[];
}

export function selectedDate({ chosenDate, now }: Viewpoint): CalendarDate {
  return chosenDate ?? now.date;
}

export function isAfterToday(viewpoint: Viewpoint): boolean {
  return selectedDate(viewpoint) > viewpoint.now.date;
}

export function selectedDay(snapshot: Snapshot): RecordedDay | undefined {
  return snapshot.weekDays.find((day) => day.date === selectedDate(snapshot));
}

/** Today, or the last recorded date if that is later. */
export function lastReachableDate({ recentDays, now }: Snapshot): CalendarDate {
  const lastRecorded = recentDays.at(-1)?.date ?? now.date;
  return lastRecorded > now.date ? lastRecorded : now.date;
}

/** Pass `known` when no entry or mark has changed since it was read, to keep what still applies. */
export async function readDatesOnScreen(
  sql: Sql,
  viewpoint: Viewpoint,
  known?: Snapshot,
): Promise<DatesOnScreen> {
  const today = viewpoint.now.date;
  const date = selectedDate(viewpoint);
  const recent = { from: lastSevenDays(today).from, to: ALL_DATES.to };
  const week = weekOf(date, viewpoint.settings.weekStart);

  const recentDays = known?.now.date === today ? known.recentDays : await readDays(sql, recent);
  const readWeek = async (): Promise<RecordedDay[]> =>
    spanContains(recent, week.from)
      ? recentDays.filter((day) => spanContains(week, day.date))
      : readDays(sql, week);
  const weekDays = known?.week.from === week.from ? known.weekDays : await readWeek();
  const entries =
    known && selectedDate(known) === date
      ? known.entries
      : (await readEntries(sql, { from: date, to: date })).reverse();
  return { recentDays, week, weekDays, entries };
}
