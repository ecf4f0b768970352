import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { databaseFileIn } from '../store/dataFolder';

/** Every row of every table, through a connection of its own. */
export function dumpTables(dataDir: string): Record<string, any[]> {
  const db = new Sqlite(databaseFileIn(dataDir), { readonly: true });
  const tables = db.prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  const rowsOf = (table: string) =>
    db
      .prepare<[], any>(`SELECT * FROM ${table}`)
      .all()
      .map(({ padding: _, ...row }) => row);
  const dump = Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
  db.close();
  return dump;
}

/** Those of the texts whose bytes are somewhere in the folder. */
export function foundOnDisk(dataDir: string, texts: string[]): string[] {
  const bytes = Buffer.concat(readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name))));
  return texts.filter((text) => bytes.includes(text));
}
