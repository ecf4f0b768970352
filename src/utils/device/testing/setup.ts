// Puts fakes behind the device libraries' native modules. The libraries' own JavaScript and the adapters run for real.
// expo-file-system brings an in-memory native module of its own.
import { allowScreenCaptureAsync } from 'expo-screen-capture';
import { NativeModules, Platform } from 'react-native';

import { RNKeychainManager } from './nativeModules';
import { Passkey } from './passkeyModule';
import { phone, resetPhone } from './phone';

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { randomUUID, randomFillSync } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues: randomFillSync };
});
jest.mock(
  'expo-local-authentication/build/ExpoLocalAuthentication',
  () => jest.requireActual('./nativeModules').ExpoLocalAuthentication,
);
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => jest.requireActual('./nativeModules').ExpoScreenCapture);
jest.mock('expo-sharing/build/SharingNativeModule', () => jest.requireActual('./nativeModules').ExpoSharing);

Object.assign(NativeModules, { RNKeychainManager, Passkey });
Object.defineProperty(Platform, 'Version', { get: () => phone.osVersion });

beforeEach(async () => {
  resetPhone();
  // The library remembers that it has blocked capture, and would not ask the new phone again.
  await allowScreenCaptureAsync();
});
