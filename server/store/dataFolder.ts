import { randomBytes } from 'node:crypto';
import { appendFileSync, chmodSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite, { type Database } from 'better-sqlite3';

import { createKeyedHash, type KeyedHash } from '../auth/keyedHash';

export const OWNER_ONLY = 0o600;
const KEY_BYTES = 32;

export interface DataFolder {
  databaseFile: string;
  keyedHash: KeyedHash;
  release(): void;
}

export const databaseFileIn = (folder: string): string => join(folder, 'register.db');

/** Made here rather than by SQLite, which gives its log the mode of the database. */
function privateFile(file: string): string {
  appendFileSync(file, '', { mode: OWNER_ONLY });
  chmodSync(file, OWNER_ONLY);
  return file;
}

/** A SQLite lock, because the system lifts it however the process ends. */
function lock(file: string): Database {
  const holder = new Sqlite(privateFile(file), { timeout: 0 });
  try {
    return holder.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    holder.close();
    throw (error as { code?: string }).code === 'SQLITE_BUSY' ? new Error('a server is running on it') : error;
  }
}

function loadSigningKey(file: string): Buffer {
  if (readFileSync(privateFile(file)).length < KEY_BYTES) writeFileSync(file, randomBytes(KEY_BYTES), { flush: true });
  return readFileSync(file);
}

/** Creates what is missing, and keeps other servers and restores out until it is released. */
export function openDataFolder(folder: string): DataFolder {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    chmodSync(folder, 0o700);
    const holder = lock(join(folder, 'server.lock'));
    return {
      databaseFile: privateFile(databaseFileIn(folder)),
      keyedHash: createKeyedHash(loadSigningKey(join(folder, 'signing.key'))),
      release: () => holder.close(),
    };
  } catch (cause) {
    throw new Error(`DATA_DIR ${folder} cannot be used: ${(cause as Error).message}.`, { cause });
  }
}
