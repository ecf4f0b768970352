import { exportFile } from './exportFile';
import { keychain } from './keychain';
import { passkeys } from './passkeys';
import { random } from './random';
import type { Device } from './types';
import { unlock } from './unlock';

export const device: Device = { keychain, unlock, passkeys, exportFile, random };
