// Stands in for expo-sqlite's native side with sql.js, so that tests run the app's real SQL.
import initSqlJs from 'sql.js';

const engine = initSqlJs();
let database;
let sabotage = null;

function inTransaction() {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    if (/within a transaction/.test(error.message)) return true;
    throw error;
  }
}

function query(source, params = []) {
  const statement = database.prepare(source, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

async function reach(source) {
  // Like the real thing, a call answers later, so unqueued work would interleave.
  await Promise.resolve();
  disk.statements.push(source);
  sabotage?.(source);
}

/** The test's own view of the file. */
export const disk = {
  statements: [],
  query,
  bytes: () => Buffer.from(database.export()),

  async load(bytes) {
    database?.close();
    database = new (await engine).Database(bytes && Uint8Array.from(bytes));
    disk.statements = [];
    sabotage = null;
  },

  /** Every row of every table, and the format version. */
  contents() {
    const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
    return {
      ...query('PRAGMA user_version')[0],
      ...Object.fromEntries(tables.map(({ name }) => [name, query(`SELECT * FROM ${name}`)])),
    };
  },

  /** Fails each statement that `matches` picks, until it is called again with null. */
  failWhen(matches, message = 'disk I/O error') {
    sabotage =
      matches &&
      ((source) => {
        if (matches(source)) throw new Error(message);
      });
  },

  failNext(pattern, message) {
    let armed = true;
    disk.failWhen((source) => armed && pattern.test(source) && !(armed = false), message);
  },
};

export const defaultDatabaseDirectory = '/documents/SQLite';

export async function openDatabaseAsync() {
  return {
    isInTransactionAsync: async () => inTransaction(),
    async execAsync(script) {
      // One at a time, so that a test can fail a migration halfway.
      for (const source of script.split(';').filter((part) => part.trim())) {
        await reach(source);
        database.exec(source);
      }
    },
    prepareAsync: async (source) => ({
      async executeAsync(params) {
        await reach(source);
        const rows = query(source, params);
        return { changes: database.getRowsModified(), getAllAsync: async () => rows };
      },
    }),
  };
}
