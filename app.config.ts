// Expo compiles this one file only. The hook lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readApiSetting } from './src/utils/device/apiSetting';

const GRAPHITE = '#1F2328';
const BRASS_ON_LIGHT = '#775A12';

const appId = process.env.APP_ID || 'com.example.register';
const passkeyDomain = new URL(readApiSetting('debug')).hostname;

/** The template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const config: ExpoConfig = {
  // Anyone who glances at the phone reads this name.
  name: 'Register',
  slug: 'register',
  version,
  icon: './assets/icon.png',
  primaryColor: BRASS_ON_LIGHT,
  ios: {
    bundleIdentifier: appId,
    userInterfaceStyle: 'light',
    associatedDomains: [`webcredentials:${passkeyDomain}`],
    infoPlist: { UIStatusBarStyle: 'UIStatusBarStyleLightContent' },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: GRAPHITE,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
  },
  web: { lang: 'en', favicon: './assets/icon.png', themeColor: GRAPHITE },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your register.' }],
    ['expo-splash-screen', { image: './assets/dial.png', imageWidth: 128, backgroundColor: GRAPHITE }],
    './plugins/withBlankRecents.ts',
    './plugins/withLightTheme.ts',
    './plugins/withoutDataTransfer.ts',
    './plugins/withReleaseSigning.ts',
  ],
};

export default config;
