import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../expo';
import { PLATFORMS } from './projects';

const NATIVE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-local-authentication',
  'expo-screen-capture',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-keychain',
  'react-native-passkey',
  'react-native-safe-area-context',
  'react-native-screens',
];

function autolinking<Result>(...args: string[]): Result {
  const cli = require.resolve('expo/bin/autolinking');
  return JSON.parse(execFileSync(process.execPath, [cli, ...args, '--json'], { cwd: ROOT, encoding: 'utf8' }));
}

/** Asks what Gradle and CocoaPods ask: Expo's modules and React Native's are linked separately. */
function linkedLibraries(platform: (typeof PLATFORMS)[number]): string[] {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = autolinking<{ modules: { packageName: string }[] }>('resolve', '--platform', expoPlatform);
  const { dependencies } = autolinking<{ dependencies: object }>('react-native-config', '--platform', platform);
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}

/** A manifest's permissions: those it asks for, and those it strikes from the libraries' manifests. */
function permissionsOf(module: string): { name: string; isRemoved: boolean }[] {
  const manifest = join(ROOT, module, 'src/main/AndroidManifest.xml');
  const elements = existsSync(manifest) ? readFileSync(manifest, 'utf8').matchAll(/<uses-permission\s[^>]*>/g) : [];
  return Array.from(elements, ([element]) => ({
    name: element.replace(/.*android:name="(?:android\.permission\.)?([^"]+)".*/s, '$1'),
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

for (const platform of PLATFORMS) {
  test(`${platform} links every native library`, () => {
    const linked = linkedLibraries(platform);
    const missing = NATIVE_LIBRARIES.filter((library) => !linked.includes(library));
    assert.deepEqual(missing, []);
  });
}

test('the Android app and its libraries end up with no storage or media permission', () => {
  const modules = ['android/app', ...linkedLibraries('android').map((library) => `node_modules/${library}/android`)];
  const permissions = modules.flatMap(permissionsOf);
  const granted = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoved } of permissions) if (isRemoved) granted.delete(name);

  // expo-screen-capture registers a callback at launch that needs DETECT_SCREEN_CAPTURE.
  assert.deepEqual([...granted].sort(), ['DETECT_SCREEN_CAPTURE', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
});
