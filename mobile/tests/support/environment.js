const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);
const MACHINE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, which Node's Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Keeps Node's fetch, which axios then uses. expo/fetch needs its native module.
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
    this.global.setTimeZone = (timeZone = MACHINE_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
  }
};
