import { anotherClient, newEmail } from '../testing/client';
import { dumpTables, foundOnDisk } from '../testing/inspect';
import { outcome, useServer } from '../testing/useServer';
import { DAY, HOUR, MINUTE } from '../time';

const email = 'alex@example.com';
let server;

const start = (address = email, headers = {}) =>
  server.call('POST', '/auth/email/start', { body: { email: address }, headers });
const verify = (code) => server.call('POST', '/auth/email/verify', { body: { email, code } });
const requestCode = () => start().then(() => server.takeCode(email));

async function guessWrong(times) {
  for (let i = 0; i < times; i++) expect(await outcome(verify('wrong'))).toBe('401 CODE_INVALID');
}

beforeEach(async () => {
  server = await useServer();
});

test('a code signs in once, whatever the case of the address or the spaces in the code', async () => {
  expect(await outcome(start('  Alex@Example.COM '))).toBe('204');
  const code = await server.takeCode(email);
  expect(code).toMatch(/^\d{8}$/);
  expect(foundOnDisk(server.dataDir, [code, email])).toEqual([]);

  expect((await verify(` ${code.slice(0, 4)} ${code.slice(4)}`)).body).toMatchObject({ email, isNew: true });
  expect(await outcome(verify(code))).toBe('401 CODE_INVALID');
});

test('two uses of a code at the same moment give one session', async () => {
  const code = await requestCode();
  expect((await Promise.all([outcome(verify(code)), outcome(verify(code))])).sort()).toEqual([
    '200',
    '401 CODE_INVALID',
  ]);
});

test('an owner keeps their uid, and is new until they have a profile', async () => {
  const owner = await server.signIn(email);
  expect(await server.signIn(email)).toMatchObject({ uid: owner.uid, isNew: true });
  await owner.call('PUT', '/profile', { body: { displayName: 'Alex' } });
  expect(await server.signIn(email)).toMatchObject({ uid: owner.uid, isNew: false });
});

test.each([
  [10 * MINUTE - 1, '200'],
  [10 * MINUTE, '401 CODE_INVALID'],
])('after %i ms a code gives %s', async (wait, expected) => {
  const code = await requestCode();
  server.advanceClock(wait);
  expect(await outcome(verify(code))).toBe(expected);
});

test('a new code replaces the old one', async () => {
  const [old, current] = [await requestCode(), await requestCode()];
  expect(await outcome(verify(old))).toBe('401 CODE_INVALID');
  expect(await outcome(verify(current))).toBe('200');
});

test.each([
  [4, '200'],
  [5, '401 CODE_INVALID'],
])('after %i wrong tries the right code gives %s', async (tries, expected) => {
  const code = await requestCode();
  await guessWrong(tries);
  expect(await outcome(verify(code))).toBe(expected);
});

test('twenty wrong tries block the address for a day, across resends and restarts, but not its sessions', async () => {
  const owner = await server.signIn(email);
  for (let round = 0; round < 4; round++) {
    await requestCode();
    await guessWrong(5);
  }
  await server.restart();
  server.advanceClock(HOUR);
  expect(await verify(await requestCode())).toMatchObject({ status: 429, headers: { 'retry-after': `${23 * 3600}` } });
  expect(await outcome(server.call('POST', '/auth/refresh', { body: owner }))).toBe('200');

  server.advanceClock(23 * HOUR);
  expect(await outcome(verify(await requestCode()))).toBe('200');
});

test('tries against no live code are not counted', async () => {
  await guessWrong(25);
  expect(await outcome(verify(await requestCode()))).toBe('200');
});

test('an address gets five codes in 15 minutes, and a refusal leaves the last one good', async () => {
  for (let i = 0; i < 5; i++) expect(await outcome(start(email, anotherClient()))).toBe('204');
  expect(await start()).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
  expect(await outcome(verify(await server.takeCode(email)))).toBe('200');
  server.advanceClock(15 * MINUTE);
  expect(await outcome(start())).toBe('204');
});

test.each([
  ['loopback', '204'],
  ['off', '429 RATE_LIMITED'],
])(
  'a client gets sixty codes an hour; with TRUST_PROXY=%s a forwarded address gives %s',
  async (TRUST_PROXY, expected) => {
    server = await useServer({ env: { TRUST_PROXY } });
    const outcomes = await Promise.all(Array.from({ length: 61 }, () => outcome(start(newEmail()))));
    expect(outcomes.filter((each) => each !== '204')).toEqual(['429 RATE_LIMITED']);
    expect(await outcome(start(email, anotherClient()))).toBe(expected);
  },
);

test('expired codes and counts are pruned', async () => {
  for (let i = 0; i < 5; i++) await start(newEmail());
  server.advanceClock(DAY);
  await start();
  const { codes, attempts } = dumpTables(server.dataDir);
  expect([codes.length, attempts.length]).toEqual([1, 2]);
});

test.each(['alex', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses %j',
  async (address) => {
    expect(await start(address)).toMatchObject({ status: 422, body: { fields: { email: expect.any(String) } } });
  },
);
