import { newEmail } from '../../server/testing/client';
import { pullAll } from '../../server/testing/records';
import { THREE_BOXES } from './support/App';
import { expect, test } from './support/fixtures';

test('sign-in says what went wrong, and takes an address and a code as people paste them', async ({
  install,
  server,
}) => {
  const app = await install();
  const email = newEmail();
  await app.tap('Sign in', 'Send code');
  await expect(app.text('Enter your e-mail address.')).toBeVisible();

  await app.fill({ 'E-mail': ` ${email.toUpperCase()} ` });
  await app.setOffline(true);
  await app.tap('Send code');
  await expect(app.text('The server cannot be reached.')).toBeVisible();
  await app.setOffline(false);
  await app.tap('Send code');

  const code = await server.takeCode(email);
  await app.fill({ Code: '1234' });
  await app.tap('Verify');
  await expect(app.text('Code invalid or expired')).toBeVisible();
  await app.fill({ Code: `${code.slice(0, 4)} ${code.slice(4)} ` });
  await app.tap('Verify');
  await expect(app.heading('Profile setup')).toBeVisible();
});

test('too many codes say how long to wait', async ({ install }) => {
  const app = await install();
  await app.tap('Sign in');
  await app.fill({ 'E-mail': newEmail() });
  await app.tap('Send code', ...Array(5).fill('Send again'));
  await expect(app.text(/Code invalid or expired\. Try again in 1\d minutes\./)).toBeVisible();
});

test('a new device shows a retry, never an empty safe, until its first pull ends', async ({ app, install }) => {
  await app.addFirearm();
  await app.synced();
  const second = await install();
  await second.page.route('**/purchases?*', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Hotel Wi-Fi' }),
  );
  await second.signIn(app.email);
  await expect(second.button('Try again')).toBeVisible();
  await expect(second.text('Your safe is empty')).toBeHidden();
  await second.page.unrouteAll();
  await second.foreground();
  await expect(second.cards()).toHaveCount(1);
});

test('after the session expires, only the same owner gets the unsent form and the queue back', async ({
  app,
  server,
}) => {
  const { email } = app;
  await app.setOffline(true);
  await app.addFirearm();
  await app.tap('Add purchase');
  await app.fill({ ...THREE_BOXES, Seller: 'Half typed' });
  const { refreshToken } = await app.page.evaluate(() =>
    JSON.parse(Object.values(localStorage).find((item) => item.includes('refreshToken'))),
  );
  await server.call('POST', '/auth/signout', { body: { refreshToken } });
  await app.setOffline(false);
  await app.foreground();
  await expect(app.text('Your session has ended.')).toBeVisible();

  await app.signUp();
  expect((await pullAll(await app.account(), 'firearms')).items).toEqual([]);
  await app.tap('Settings', 'Sign out');

  await app.signIn(email);
  await expect(app.field('Seller')).toHaveValue('Half typed');
  await app.save();
  await expect(app.rows()).toHaveCount(1);
  await app.synced();
  expect((await pullAll(await app.account(), 'purchases')).items).toMatchObject([{ seller: 'Half typed' }]);
});

test('a passkey is added and then signs in, until its account is deleted', async ({ app }) => {
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await app.addFirearm();
  await app.tap('Back', 'Settings', 'Add a passkey');
  await expect(app.text('Passkey added.')).toBeVisible();
  await app.tap('Sign out', 'Sign in', 'Use a passkey');
  await expect(app.cards()).toHaveText([/75 B/]);

  await app.tap('Settings', 'Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.tap('Delete account', 'Sign in', 'Use a passkey');
  await expect(app.text('The passkey did not work. You can sign in with a code instead.')).toBeVisible();
});

test('Settings works offline, except for deleting the account', async ({ app }) => {
  await app.addFirearm();
  await app.synced();
  await app.setOffline(true);
  await app.addPurchase({ 'Price per box': '1.250', Currency: 'KWD' });
  await app.tap('Back', 'Settings');
  await expect(app.page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  await expect(app.text('App lock is unavailable in a browser.')).toBeVisible();
  await app.fill({ 'Display name': ' Sam ' });
  await app.tap('Save');
  await expect(app.button('Save')).toBeHidden();

  const exported = await app.exportData();
  expect(exported).toMatchObject({
    formatVersion: 1,
    profile: { email: app.email, displayName: 'Sam', unsent: true },
    currencyDecimals: { KWD: 3 },
    firearms: [{ serialNumber: 'AB123', unsent: false }],
    purchases: [{ pricePerBoxMinor: 1250, unsent: true }],
  });
  expect(JSON.stringify(exported)).not.toMatch(/token/i);

  await app.tap('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.tap('Delete account');
  await expect(app.dialog()).toContainText('The server cannot be reached.');
  await app.tap('Cancel', 'Sign out');
  await expect(app.dialog()).toContainText('2 unsent changes');
  await app.tap('Cancel');

  await app.setOffline(false);
  await app.tap('Sign out');
  await expect(app.heading('Welcome')).toBeVisible();
  expect((await (await app.account()).call('GET', '/profile')).body.displayName).toBe('Sam');
});
