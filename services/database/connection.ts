import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { StorageFailure, toStorageFailure } from './storage-failure';

type Params = readonly SQLiteBindValue[];

/** Valid only during the turn that it was handed to. */
export interface Sql {
  /** Runs fixed SQL that takes no values. */
  script(source: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(source: string, params?: Params): Promise<number>;
  all<Row>(source: string, params?: Params): Promise<Row[]>;
}

export type Work<Result> = (sql: Sql) => Promise<Result>;

/**
 * The one way to the database. Work takes turns, because overlapping transactions on a shared
 * connection roll each other back.
 */
export class Connection {
  private readonly statements = new Map<string, SQLiteStatement>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private verified = false;
  private mayBeInTransaction = false;
  private damage: StorageFailure | null = null;

  constructor(private readonly database: SQLiteDatabase) {}

  read<Result>(work: Work<Result>): Promise<Result> {
    const turn = this.lastTurn.then(() => this.takeTurn(work));
    // The caller gets the failure; the queue only waits for the turn to end.
    this.lastTurn = Promise.allSettled([turn]);
    return turn;
  }

  /** Runs `work` as one transaction, then `onCommit` before any other turn starts. */
  write<Result>(work: Work<Result>, onCommit?: (result: Result) => void): Promise<Result> {
    return this.read(async (sql) => {
      await this.verifyOnce();
      this.mayBeInTransaction = true;
      let result: Result;
      try {
        await sql.script('BEGIN IMMEDIATE');
        result = await work(sql);
        await sql.script('COMMIT');
        this.mayBeInTransaction = false;
      } finally {
        await this.rollBackLeftovers();
      }
      onCommit?.(result);
      return result;
    });
  }

  /** Checks the whole file. Every write waits for this, so a damaged log is never written to. */
  verify(): Promise<void> {
    return this.read(() => this.verifyOnce());
  }

  private async takeTurn<Result>(work: Work<Result>): Promise<Result> {
    if (this.damage) throw this.damage;
    try {
      await this.rollBackLeftovers();
      return await work(this.sql);
    } catch (error) {
      const failure = toStorageFailure(error);
      if (failure.kind !== 'damaged') throw error;
      this.damage = failure;
      throw failure;
    }
  }

  private async verifyOnce(): Promise<void> {
    if (this.verified) return;
    const [row] = await this.sql.all<{ quick_check: string }>('PRAGMA quick_check(1)');
    if (row?.quick_check !== 'ok') throw new StorageFailure('damaged', row?.quick_check);
    // As safe as deleting the journal after each commit, with fewer waits for the disk.
    await this.sql.script('PRAGMA journal_mode = TRUNCATE');
    this.verified = true;
  }

  // SQLite ends a transaction by itself on some errors, and a rollback can fail in its turn.
  private async rollBackLeftovers(): Promise<void> {
    if (!this.mayBeInTransaction) return;
    if (await this.database.isInTransactionAsync()) await this.database.execAsync('ROLLBACK');
    this.mayBeInTransaction = false;
  }

  // Each call to SQLite crosses a thread, so statements are prepared once and kept.
  private async prepared(source: string): Promise<SQLiteStatement> {
    const statement = this.statements.get(source) ?? (await this.database.prepareAsync(source));
    this.statements.set(source, statement);
    return statement;
  }

  private readonly sql: Sql = {
    script: (source) => this.database.execAsync(source),
    run: async (source, params = []) => {
      const statement = await this.prepared(source);
      return (await statement.executeAsync([...params])).changes;
    },
    all: async <Row>(source: string, params: Params = []) => {
      const statement = await this.prepared(source);
      return (await statement.executeAsync<Row>([...params])).getAllAsync();
    },
  };
}
