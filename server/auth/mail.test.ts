import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { outcome, useServer } from '../testing/useServer';

const REJECTED = { 'nobody@example.com': 550, 'busy@example.com': 451 };
const inbox = [];
let smtp, server;

const start = (email) => server.call('POST', '/auth/email/start', { body: { email } });

beforeAll(async () => {
  smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _session, done) {
      const responseCode = REJECTED[address];
      done(responseCode && Object.assign(new Error(`No mail for ${address}`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

beforeEach(async () => {
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await useServer({ env: { SMTP_URL, MAIL_FROM: 'Register <codes@example.com>' } });
});

test('the code arrives by SMTP in a discreet mail, and is not printed', async () => {
  const print = jest.spyOn(console, 'log');
  const email = "o'neil+safe@example.com";
  expect(await outcome(start(email))).toBe('204');

  const [{ to, message }] = inbox;
  expect(to).toEqual([email]);
  expect(message).toMatch(/^Subject: \D+$/m);
  expect(message).not.toMatch(/firearm|ammunition|gun/i);
  const [, code] = /code is (\d{8})/.exec(message);
  expect(await outcome(server.call('POST', '/auth/email/verify', { body: { email, code } }))).toBe('200');
  expect(print).not.toHaveBeenCalled();
});

test('an address that the mail server rejects is a field error', async () => {
  expect(await outcome(start('nobody@example.com'))).toBe('422 VALIDATION');
});

test('a failing mail server is a 500, logged without the address', async () => {
  expect(await outcome(start('busy@example.com'))).toBe('500 INTERNAL');
  expect(server.logged).toEqual([expect.stringContaining('POST /auth/email/start: Error EENVELOPE')]);
  expect(server.logged[0]).not.toContain('busy@');
});

test('a mail that fails leaves the earlier code good', async () => {
  const email = 'flaky@example.com';
  await start(email);
  const [, code] = /code is (\d{8})/.exec(inbox.at(-1).message);
  REJECTED[email] = 451;
  expect(await outcome(start(email))).toBe('500 INTERNAL');
  expect(await outcome(server.call('POST', '/auth/email/verify', { body: { email, code } }))).toBe('200');
});
