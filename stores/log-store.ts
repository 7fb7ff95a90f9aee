import type { CalendarDate } from '@/domain/dates';
import type { Clock } from '@/services/clock';
import type { Connection, Sql, Work } from '@/services/database/connection';
import { openConnection } from '@/services/database/open';
import { readPresets } from '@/services/database/presets';
import { readSettings } from '@/services/database/settings';

import { readDatesOnScreen, type Snapshot } from './snapshot';

/** What a change writes, and so what must be read again. "days" is entries and marks. */
type Part = 'days' | 'presets' | 'settings';

/** The single write path, and the snapshot that screens read. */
export class LogStore {
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly connection: Connection,
    readonly clock: Clock,
    private snapshot: Snapshot,
  ) {}

  static async open(clock: Clock): Promise<LogStore> {
    const connection = await openConnection();
    const snapshot = await connection.read(async (sql) => {
      const viewpoint = { now: clock(), chosenDate: null, settings: await readSettings(sql) };
      const presets = await readPresets(sql);
      return { ...viewpoint, presets, ...(await readDatesOnScreen(sql, viewpoint)) };
    });
    return new LogStore(connection, clock, snapshot);
  }

  readonly getSnapshot = (): Snapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.connection.read(work);
  }

  verify(): Promise<void> {
    return this.connection.verify();
  }

  /**
   * Runs one action as one transaction. The next snapshot is read before the commit and shown
   * after it, so a failure at any step leaves both the file and the screen as they were.
   */
  async change<Result>(
    action: (sql: Sql, current: Snapshot) => Promise<Result>,
    touched: Part[] = ['days'],
  ): Promise<Result> {
    const { result } = await this.connection.write(
      async (sql) => {
        const next = this.atPresent(this.snapshot.chosenDate);
        const result = await action(sql, next);
        if (touched.includes('presets')) next.presets = await readPresets(sql);
        if (touched.includes('settings')) next.settings = await readSettings(sql);
        const known = touched.includes('days') ? undefined : this.snapshot;
        return { result, next: { ...next, ...(await readDatesOnScreen(sql, next, known)) } };
      },
      ({ next }) => this.publish(next),
    );
    return result;
  }

  /** Selects a date, or today for null. `pick` runs in turn, so quick steps add up. */
  select(pick: (current: Snapshot) => CalendarDate | null): Promise<void> {
    return this.connection.read(async (sql) => {
      const next = this.atPresent(pick(this.snapshot));
      this.publish({ ...next, ...(await readDatesOnScreen(sql, next, this.snapshot)) });
    });
  }

  followClock(): Promise<void> {
    return this.select((current) => current.chosenDate);
  }

  private atPresent(date: CalendarDate | null): Snapshot {
    const now = this.clock();
    return { ...this.snapshot, now, chosenDate: date === now.date ? null : date };
  }

  private publish(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
