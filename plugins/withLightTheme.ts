import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const { assignStylesValue, getAppThemeGroup, getStyleParent } = AndroidConfig.Styles;

const THEME_ITEMS = {
  // The date picker and the text cursor take this colour.
  colorAccent: '@color/colorPrimary',
  // Some makers repaint light apps in dark mode unless they opt out.
  'android:forceDarkAllowed': 'false',
  // The status bar lies on the graphite header, so its icons are light.
  'android:windowLightStatusBar': 'false',
};

const withLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const parent = getAppThemeGroup();
    const theme = getStyleParent(mod.modResults, parent);
    if (!theme) throw new Error('The native template no longer contains AppTheme.');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    for (const [name, value] of Object.entries(THEME_ITEMS)) {
      mod.modResults = assignStylesValue(mod.modResults, { add: true, parent, name, value });
    }
    return mod;
  });

export default withLightTheme;
