import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './types';

/** Before Android 13 the flag that blocks capture is also what blanks Recents, so MainActivity sets it for good. */
const isAlwaysBlocked = (): boolean => Platform.OS === 'android' && Platform.Version < 33;

export const screenPrivacy: ScreenPrivacy = {
  async setCaptureBlocked(blocked) {
    if (isAlwaysBlocked()) return;
    try {
      await (blocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    } catch {
      // Both platforms refuse while the app has no window, when there is nothing to capture.
    }
  },
};
