import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite, { type Database } from 'better-sqlite3';

import { migrate } from './migrations';

/** SQLite waits for a lock on the event loop, so it must not wait long. */
const LOCK_WAIT_MS = 50;

export function connect(file: string): Database {
  const db = new Sqlite(file, { fileMustExist: true });
  try {
    // The padding in the schema is one page long.
    db.pragma('page_size = 4096');
    db.pragma('journal_mode = WAL');
    // The default for WAL is NORMAL, which can lose a commit when the power fails.
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    db.pragma('temp_store = MEMORY');
    migrate(db);
    db.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
    // A crash may have come between an account's deletion and the emptying of the log.
    tryEmptyLog(db);
    return db;
  } catch (error) {
    db.close();
    throw error;
  }
}

function tryEmptyLog(db: Database): boolean {
  return db.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
}

/** The write-ahead log keeps old copies of pages. A running backup holds it, and is waited for. */
export async function emptyLog(db: Database): Promise<void> {
  while (!tryEmptyLog(db)) await sleep(10 * LOCK_WAIT_MS);
}
