import type { ScreenPrivacy } from './types';

/** A page has no way to block screenshots. */
export const screenPrivacy: ScreenPrivacy = {
  setCaptureBlocked: async () => {},
};
