import { exportFile } from './exportFile';
import { appFiles, phone } from './testing/phone';

test('the share sheet gets the JSON under its name', async () => {
  await exportFile.share('register.json', '{"model":"Škorpion"}');

  expect(phone.sharing.shared).toEqual([
    { name: 'register.json', text: '{"model":"Škorpion"}', mimeType: 'application/json' },
  ]);
});

test('the file stays for the receiving app until it is removed', async () => {
  await exportFile.share('register.json', '{}');
  expect(appFiles()).toEqual(['register.json']);

  await exportFile.remove();
  expect(appFiles()).toEqual([]);
});

test('each export replaces the one before', async () => {
  await exportFile.share('monday.json', '{}');
  await exportFile.share('tuesday.json', '{}');
  await exportFile.share('tuesday.json', '{}');

  expect(appFiles()).toEqual(['tuesday.json']);
});

test('removing with no export succeeds', async () => {
  await expect(exportFile.remove()).resolves.toBeUndefined();
});

test('a share sheet that fails rejects', async () => {
  phone.sharing.failing = true;

  await expect(exportFile.share('register.json', '{}')).rejects.toThrow('Failed to share');
});
