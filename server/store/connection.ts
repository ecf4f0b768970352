import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite, { type Database } from 'better-sqlite3';

import { migrate } from './migrations';

/** SQLite waits for a lock on the event loop, so it must not wait long. */
const LOCK_WAIT_MS = 50;

export function connect(file: string): Database {
  const db = new Sqlite(file, { fileMustExist: true });
  try {
    // Random ids dirty a page for each write, so small pages write less. The schema's padding is one page long.
    db.pragma('page_size = 2048');
    db.pragma('journal_mode = WAL');
    // The default for WAL is NORMAL, which can lose a commit when the power fails.
    db.pragma('synchronous = FULL');
    // Under load the same index pages change again and again; a longer log copies each back to the file less often.
    db.pragma('wal_autocheckpoint = 8000');
    db.pragma('foreign_keys = ON');
    db.pragma('secure_delete = ON');
    db.pragma('cache_size = -8000');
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
