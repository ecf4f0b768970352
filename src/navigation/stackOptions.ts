import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own header, which can wrap at large text sizes. */
export const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** In a browser, a screen's name would otherwise go into the tab's title and the history. */
export const FIXED_TITLE = { enabled: false };
