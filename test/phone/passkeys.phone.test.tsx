import { screen } from '@testing-library/react-native';

import { phone } from '../../src/utils/device/testing/phone';
import { launchApp } from './support/app';
import { MINUTE } from './support/clock';
import { answerDialog, see, seeScreen, tap } from './support/controls';
import { network } from './support/network';
import {
  addFirearmOffline,
  createOwner,
  enterCode,
  seeSafe,
  SERIAL,
  serialsOnServer,
  signIn,
  startInSafe,
  waitForSync,
} from './support/owner';
import { passServerTime } from './support/server';

const waitUntilReady = (name: string) => screen.findByRole('button', { name, disabled: false });

async function addPasskey() {
  await tap('Add a passkey');
  await see(/Passkey added/);
}

test('a passkey is added in Settings and then signs in', async () => {
  await startInSafe();
  await tap('Settings');
  await addPasskey();
  expect(phone.passkeys.stored).toMatchObject([{ rpId: 'register.example.com' }]);

  await tap('Sign out');
  await tap('Sign in');
  await tap('Use a passkey');
  await seeSafe();
});

test.each([
  ['UserCancelled', 0],
  ['RequestFailed', 1],
])('after %s at sign-in, e-mail is still on offer', async (error, messageCount) => {
  const { email } = await createOwner();
  phone.passkeys.error = error;
  await launchApp();
  await tap('Sign in');
  await tap('Use a passkey');
  await waitUntilReady('Use a passkey');
  expect(screen.queryAllByText(/The passkey did not work/)).toHaveLength(messageCount);

  await enterCode(email);
  await seeSafe();
});

test('cancelling a new passkey says nothing, and a second one on the device is explained', async () => {
  await startInSafe();
  await tap('Settings');
  phone.passkeys.error = 'UserCancelled';
  await tap('Add a passkey');
  await waitUntilReady('Add a passkey');
  expect(screen.queryByText(/Passkey added|could not be added/)).not.toBeOnTheScreen();

  phone.passkeys.error = null;
  await addPasskey();
  await tap('Add a passkey');
  await see(/This device may have one already/);
  expect(phone.passkeys.stored).toHaveLength(1);
});

test('an old sign-in has to be repeated first, which keeps the queue', async () => {
  const owner = await startInSafe();
  await addFirearmOffline('P-10 C', 'CD456');
  await tap('Settings');
  passServerTime(11 * MINUTE);
  network.blockedPath = '/firearms';
  network.isOnline = true;
  await tap('Add a passkey');
  await see('Sign in again to add a passkey');
  await answerDialog('Sign in again');
  await seeScreen('Welcome');
  expect(await serialsOnServer(owner)).toEqual([SERIAL]);

  network.blockedPath = null;
  await signIn(owner.email);
  await addPasskey();
  await tap('Back');
  await see('P-10 C');
  await waitForSync();
  expect(await serialsOnServer(owner)).toEqual([SERIAL, 'CD456']);
});
