import { keychain } from './keychain';
import { phone, reinstallApp } from './testing/phone';

test('an item that was never written reads as null', async () => {
  expect(await keychain.read('session')).toBeNull();
});

test('removing the session keeps the database key', async () => {
  await keychain.write('database-key', 'key');
  await keychain.write('session', 'tokens');
  await keychain.remove('session');

  expect(await keychain.read('session')).toBeNull();
  expect(await keychain.read('database-key')).toBe('key');
});

test('items cannot move to another device', async () => {
  await keychain.write('database-key', 'key');

  expect(phone.keychain.items.get('database-key').accessible).toMatch(/ThisDeviceOnly$/);
});

test('a read error is not taken for a missing item', async () => {
  await keychain.write('database-key', 'key');
  phone.keychain.failing = 'read';
  await expect(keychain.read('database-key')).rejects.toThrow('unavailable');

  phone.keychain.failing = null;
  expect(await keychain.read('database-key')).toBe('key');
});

test('a failed write of the session rejects and spares the database key', async () => {
  await keychain.write('database-key', 'key');
  phone.keychain.failing = 'write';

  await expect(keychain.write('session', 'tokens')).rejects.toThrow('unavailable');
  expect(await keychain.read('database-key')).toBe('key');
});

test('a reinstalled app finds nothing of the earlier install', async () => {
  await keychain.write('session', 'tokens');
  await keychain.write('database-key', 'key');
  reinstallApp();

  expect(await keychain.read('session')).toBeNull();
  expect(phone.keychain.items.size).toBe(0);
});

test('leftovers that could not be cleared are never returned', async () => {
  await keychain.write('session', 'tokens');
  reinstallApp();
  phone.keychain.failing = 'remove';
  await expect(keychain.read('session')).rejects.toThrow('unavailable');

  phone.keychain.failing = null;
  expect(await keychain.read('session')).toBeNull();
});

test('calls that overlap at first launch do not clear each other', async () => {
  await Promise.all([keychain.write('database-key', 'key'), keychain.write('session', 'tokens')]);

  expect(await Promise.all([keychain.read('database-key'), keychain.read('session')])).toEqual(['key', 'tokens']);
});
