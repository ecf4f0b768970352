const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's `process.env` is a copy, so only its environment can change the time zone that `Date` uses. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    if (this.originalZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
