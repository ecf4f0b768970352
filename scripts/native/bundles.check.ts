import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { DEFAULT_SETTINGS, expo, ROOT } from '../expo';
import { PLATFORMS } from './projects';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const API_URL = 'https://bundle-check.example.com';

/** Bundles with the command that a Gradle or Xcode release build calls. */
function releaseBundle(platform: string, apiUrl: string): Buffer {
  const folder = join(ROOT, 'dist/bundles');
  const bundle = join(folder, `${platform}.hbc`);
  mkdirSync(folder, { recursive: true });
  expo(['export:embed', '--platform', platform, '--dev', 'false', '--bytecode', '--bundle-output', bundle], {
    ...DEFAULT_SETTINGS,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return readFileSync(bundle);
}

for (const platform of PLATFORMS) {
  test(`the ${platform} release compiles to at most 5 MB of Hermes bytecode`, (context) => {
    const bundle = releaseBundle(platform, API_URL);
    context.diagnostic(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB`);

    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    assert.ok(bundle.length <= MAX_BUNDLE_BYTES, `The bundle has ${bundle.length} bytes.`);
    assert.ok(bundle.includes(API_URL), 'The bundle lacks the API address.');
  });

  test(`the ${platform} release refuses an API address that is missing or not HTTPS`, () => {
    assert.throws(() => releaseBundle(platform, ''), /must be an HTTPS address/);
    assert.throws(() => releaseBundle(platform, 'http://register.example.com'), /must be an HTTPS address/);
  });
}
