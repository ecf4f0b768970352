import Sqlite from 'better-sqlite3';

import { offline, online } from '../support/fates';
import { addFirearm, addPurchase, editPurchase, sentLike, unsentCount, setUpWorld } from '../support/scenes';

async function setUpQueue(length: number) {
  const scene = await setUpWorld();
  const { phone, world } = scene;
  phone.connection = offline;
  const firearmId = await addFirearm(phone);
  for (let queued = 1; queued < length; queued += 3) {
    await addFirearm(phone);
    await editPurchase(phone, await addPurchase(phone, firearmId), { boxes: 1 });
  }
  await world.settle();
  expect(await unsentCount(phone)).toBe(length);
  phone.connection = online;
  phone.sent.length = 0;
  return { ...scene, firearmId };
}

async function drain(length: number) {
  const { phone, sync } = await setUpQueue(length);
  const runs = new Map<string, number>();
  phone.beforeStatement = (sql) => runs.set(sql, (runs.get(sql) ?? 0) + 1);
  await sync(phone);
  phone.beforeStatement = () => {};
  expect([await unsentCount(phone), sentLike(phone, /^(POST|PATCH)/).length]).toEqual([0, length]);
  return { phone, runs, statementsPerWrite: [...runs.values()].reduce((sum, count) => sum + count) / length };
}

function planOf(db: Sqlite.Database, sql: string): string[] {
  const blanks = sql.match(/\?/g)?.map(() => null) ?? [];
  return db
    .prepare<unknown[], { detail: string }>(`EXPLAIN QUERY PLAN ${sql}`)
    .all(blanks)
    .map(({ detail }) => detail);
}

test('1,000 queued writes drain with a fixed number of indexed statements each', async () => {
  const short = await drain(100);
  const { phone, runs, statementsPerWrite } = await drain(1000);
  expect(statementsPerWrite).toBeLessThanOrEqual(short.statementsPerWrite);

  const db = new Sqlite(phone.file, { readonly: true });
  const steps = [...runs].filter(([, count]) => count > 100).flatMap(([sql]) => planOf(db, sql));
  db.close();
  const reads = steps.filter((step) => /^(SCAN|SEARCH|USE TEMP)/.test(step) && !step.includes('json_each'));
  // Each goes straight to one row, to one record's entries, or to the place where the queue was left.
  const isDirect = (step: string) => /^SEARCH .*\b(id=|rowid=|record_id=|role=|rowid>)\?/.test(step);
  expect(reads).not.toEqual([]);
  expect(reads.filter((step) => !isDirect(step))).toEqual([]);
});

test('the owner can read and save between any two writes of a long queue', async () => {
  const { phone, firearmId, world } = await setUpQueue(100);
  phone.foreground();
  await world.until(() => phone.sent.length > 50, phone);
  await addPurchase(phone, firearmId, { boxes: 2 });
  expect(await phone.shows.stats(firearmId)).toMatchObject({ totalRounds: 33 * 50 + 100 });
  expect(await unsentCount(phone)).toBe(51);
  await world.settle();
  expect(await unsentCount(phone)).toBe(0);
});
