import Sqlite from 'better-sqlite3';

import { createGroupCommit } from './groupCommit';

let db, commit, statements;

const insert = (value) => db.prepare('INSERT INTO notes VALUES (?)').run(value);
const stored = () => db.prepare('SELECT * FROM notes').pluck().all();
const settle = async (...jobs) => (await Promise.allSettled(jobs.map(commit))).map(({ status }) => status);

beforeEach(() => {
  statements = [];
  db = new Sqlite(':memory:', { verbose: (sql) => statements.push(sql) }).exec('CREATE TABLE notes (text)');
  commit = createGroupCommit(db);
});
afterEach(() => db.close());

test('the jobs of one turn share a commit, unseen until then, and one that throws is undone alone', async () => {
  const refused = () => {
    insert('b');
    throw new Error('Refused');
  };
  const results = settle(
    () => insert('a'),
    refused,
    () => insert('c'),
  );
  expect(stored()).toEqual([]);
  expect(await results).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(stored()).toEqual(['a', 'c']);
  expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('when a full disk takes the transaction with it, no job is reported as stored', async () => {
  db.pragma('max_page_count = 3');
  const results = await settle(
    () => insert('a'),
    () => insert('x'.repeat(50_000)),
    () => insert('c'),
  );
  expect(results).toEqual(['rejected', 'rejected', 'rejected']);
  expect(stored()).toEqual([]);
  expect(await settle(() => insert('d'))).toEqual(['fulfilled']);
});
