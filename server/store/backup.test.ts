import { readFileSync, writeFileSync } from 'node:fs';

import { foundOnDisk } from '../testing/inspect';
import { addFirearm, pullAll } from '../testing/records';
import { outcome, useServer } from '../testing/useServer';
import { backUp } from './backup';

let server, owner, firearm, file;

const refresh = (body) => outcome(server.call('POST', '/auth/refresh', { body }));

beforeEach(async () => {
  server = await useServer();
  owner = await server.signIn();
  firearm = await addFirearm(owner);
  file = server.backUp();
});

test('a restore brings back the records, and ends every cursor each time', async () => {
  for (let round = 0; round < 2; round++) {
    const { cursor } = await pullAll(owner, 'firearms');
    await addFirearm(owner);
    await server.restore(file);
    expect(await outcome(owner.call('GET', `/firearms?since=${cursor}`))).toBe('410 CURSOR_INVALID');
    expect((await pullAll(owner, 'firearms')).items).toEqual([firearm]);
  }
});

test('a restore undoes no sign-out, and keeps later sessions of the accounts that it holds', async () => {
  await server.call('POST', '/auth/signout', { body: owner });
  const [laterPhone, laterOwner] = [await server.signIn(owner.email), await server.signIn()];
  await server.restore(file);
  expect(await refresh(owner)).toBe('401 UNAUTHENTICATED');
  expect(await refresh(laterPhone)).toBe('200');
  // Not ACCOUNT_DELETED, which would make the phone wipe the only copy.
  expect(await refresh(laterOwner)).toBe('401 UNAUTHENTICATED');
});

test('a restore does not bring back a deleted account', async () => {
  await owner.call('DELETE', '/account');
  await server.restore(file);
  expect(await refresh(owner)).toBe('401 ACCOUNT_DELETED');
  expect(foundOnDisk(server.dataDir, [owner.email, firearm.serialNumber])).toEqual([]);
});

test('on another machine the backup alone is enough, and owners sign in again', async () => {
  server = await useServer();
  await server.restore(file);
  expect(await refresh(owner)).toBe('401 UNAUTHENTICATED');
  expect((await pullAll(await server.signIn(owner.email), 'firearms')).items).toEqual([firearm]);
});

test.each([
  ['empty', () => ''],
  ['text', () => 'not a database'],
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a backup that is %s is refused, and the data stays', async (_name, spoil) => {
  writeFileSync(file, spoil(readFileSync(file)));
  await expect(server.restore(file)).rejects.toMatchObject({
    message: expect.stringMatching(/not a database|malformed/),
  });
  expect((await pullAll(owner, 'firearms')).items).toEqual([firearm]);
});

test('a backup overwrites nothing', () => {
  const before = readFileSync(file);
  expect(() => backUp(server.dataDir, file)).toThrow('EEXIST');
  expect(readFileSync(file).equals(before)).toBe(true);
});
