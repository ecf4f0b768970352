import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { outcome, useServer } from '../testing/useServer';

const BUNDLE = `index-${'a1'.repeat(16)}.js`;
const previewFolder = mkdtempSync(join(tmpdir(), 'preview-'));

beforeAll(() => {
  writeFileSync(join(previewFolder, 'index.html'), '<title>Register</title>');
  writeFileSync(join(previewFolder, BUNDLE), '');
});
afterAll(() => rmSync(previewFolder, { recursive: true }));

test('the page is isolated, may run WebAssembly and stays on HTTP', async () => {
  const { body, headers } = await (await useServer({ previewFolder })).call('GET', '/');
  expect(body).toBe('<title>Register</title>');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval'"),
  });
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('hashed files are cached and not counted, and other paths stay with the API', async () => {
  const server = await useServer({ previewFolder, env: { RATE_LIMIT_PER_MINUTE: '2' } });
  for (let i = 0; i < 3; i++) {
    expect((await server.call('GET', `/${BUNDLE}`)).headers['cache-control']).toContain('immutable');
  }
  expect(await outcome(server.call('GET', '/nowhere'))).toBe('404 NOT_FOUND');
  expect(await outcome(server.call('GET', '/firearms'))).toBe('401 UNAUTHENTICATED');
});
