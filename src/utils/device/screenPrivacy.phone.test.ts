import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';
import { phone } from './testing/phone';

test('the last call decides, however many came before', async () => {
  await screenPrivacy.setCaptureBlocked(true);
  await screenPrivacy.setCaptureBlocked(true);
  expect(phone.captureBlocked).toBe(true);

  await screenPrivacy.setCaptureBlocked(false);
  expect(phone.captureBlocked).toBe(false);
});

test('a refusal does not reject, and the next call tries again', async () => {
  phone.hasWindow = false;
  await screenPrivacy.setCaptureBlocked(true);
  expect(phone.captureBlocked).toBe(false);

  phone.hasWindow = true;
  await screenPrivacy.setCaptureBlocked(true);
  expect(phone.captureBlocked).toBe(true);
});

if (Platform.OS === 'android') {
  test('Android 12 keeps the block that MainActivity set', async () => {
    Object.assign(phone, { osVersion: 32, captureBlocked: true });
    await screenPrivacy.setCaptureBlocked(false);

    expect(phone.captureBlocked).toBe(true);
  });
}
