import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { launch } from '../../src/redux/launch';
import { offline, online } from '../support/fates';
import { addFirearm, cardIds, unsentCount, setUpWorld } from '../support/scenes';

const STORAGE_FAULT = { status: 'failed', fault: 'storage' };

test('a database whose key is gone is rebuilt from the server under a new key', async () => {
  const { phone, world } = await setUpWorld();
  const id = await addFirearm(phone);
  await world.settle();
  const oldKey = phone.keychain.get('database-key');
  phone.keychain.delete('database-key');

  const statements: string[] = [];
  phone.beforeStatement = (sql) => statements.push(sql);
  await phone.launch();
  const key = phone.keychain.get('database-key');
  expect(key).not.toBe(oldKey);
  expect(statements[0].trim()).toMatch(new RegExp(`^PRAGMA key = "x'${key}'"`));
  expect(await phone.shows.overview()).toMatchObject({ isLoaded: false, hasFirearms: false });
  await world.settle();
  expect(await cardIds(phone)).toEqual([id]);
});

test.each(['database-key', 'session'])('a keychain error on reading the %s loses nothing', async (failing) => {
  const { phone, world } = await setUpWorld();
  phone.connection = offline;
  await addFirearm(phone);
  const before = { file: readFileSync(phone.file), keychain: new Map(phone.keychain) };

  phone.beforeKeychain = (_, item) => {
    if (item === failing) throw new Error('The keychain is locked');
  };
  await phone.launch();
  expect(phone.session).toEqual(STORAGE_FAULT);
  expect(phone.keychain).toEqual(before.keychain);
  expect(readFileSync(phone.file).equals(before.file)).toBe(true);

  phone.beforeKeychain = () => {};
  await phone.run(launch());
  expect(await unsentCount(phone)).toBe(1);
  phone.connection = online;
  await world.settle();
  expect(await unsentCount(phone)).toBe(0);
});

test('a database from a newer version is refused untouched', async () => {
  const { phone } = await setUpWorld();
  await addFirearm(phone);
  phone.kill();
  new Sqlite(phone.file).exec('PRAGMA user_version = 1000').close();
  const before = readFileSync(phone.file);

  await phone.launch();
  expect(phone.session).toEqual(STORAGE_FAULT);
  expect(readFileSync(phone.file).equals(before)).toBe(true);
});
