import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type SpawnedServer, spawnServer } from '../../../server/testing/spawnServer';
import { ANDROID_CERTIFICATE_SHA256 } from '../../../src/utils/device/testing/phone';

const folder = mkdtempSync(join(tmpdir(), 'register-clock-'));
const offsetFile = join(folder, 'offset');
let offset = 0;

export let server: SpawnedServer;

export function passServerTime(milliseconds: number) {
  offset += milliseconds;
  // Renamed into place, so that the server never reads half a number.
  writeFileSync(`${offsetFile}.new`, String(offset));
  renameSync(`${offsetFile}.new`, offsetFile);
}

beforeAll(async () => {
  passServerTime(0);
  server = await spawnServer({
    env: {
      NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, 'serverClock.js'))}`,
      CLOCK_OFFSET_FILE: offsetFile,
      PUBLIC_URL: 'https://register.example.com',
      ANDROID_PACKAGE: 'com.example.register',
      ANDROID_CERT_SHA256: ANDROID_CERTIFICATE_SHA256,
    },
  });
  process.env.EXPO_PUBLIC_API_URL = server.url;
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});
