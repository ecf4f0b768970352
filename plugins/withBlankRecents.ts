import { type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

import { replaceOnce } from './replaceOnce';

const BLANK_RECENTS = `
    // Android takes its Recents picture before JavaScript can draw a cover.
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      // Setting this only on pause is too late on many phones, so it stays on and blocks screenshots as well.
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

const withBlankRecents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = replaceOnce(mod.modResults.contents, /super\.onCreate\(null\)/, `$&${BLANK_RECENTS}`);
    return mod;
  });

export default withBlankRecents;
