import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { foundOnDisk } from '../testing/inspect';
import { firearmFields } from '../testing/records';
import { openStore } from '.';
import { openDataFolder } from './dataFolder';

const OWNERS = 10;
const FIREARMS = 2000;

const dataDir = mkdtempSync(join(tmpdir(), 'register-'));
const store = openStore(openDataFolder(dataDir), Date.now);

afterAll(async () => {
  await store.close();
  rmSync(dataDir, { recursive: true });
});

// With `secure_delete` alone, this much traffic leaves some serials behind.
test('erasing an owner leaves none of their bytes, though their rows moved between pages shared with others', async () => {
  const owners = await Promise.all(
    Array.from({ length: OWNERS }, async (_, index) => {
      const [email, displayName, serialStart] = [`owner${index}@example.com`, `Name ${index}`, `SERIAL${index}-`];
      const write = { uid: await store.accounts.findOrCreate(email), key: undefined, target: '' };
      await store.accounts.saveProfile(write, () => ({ displayName, country: null, appLock: false }));
      return { write, serialStart, secrets: [email, displayName, serialStart] };
    }),
  );

  const draws = fc.sample(fc.noBias(fc.tuple(fc.nat(FIREARMS - 1), fc.nat(500))), { seed: 1, numRuns: 3 * FIREARMS });
  const writes = draws.map(([drawn, length], step) => {
    const [method, number] = step < FIREARMS ? ['create', step] : ['update', drawn];
    const { write, serialStart } = owners[number % OWNERS];
    const fields = firearmFields({ serialNumber: serialStart + number, notes: 'ž'.repeat(length) });
    return store.firearms[method](write, `id-${number}`, () => fields);
  });
  await Promise.all(writes);

  for (const { write, secrets } of owners) {
    expect(foundOnDisk(dataDir, secrets)).toEqual(secrets);
    await store.accounts.erase(write.uid);
    expect(foundOnDisk(dataDir, secrets)).toEqual([]);
  }
});
