// A Jest environment with a global `setTimeZone(name)`. Tests see only a copy of `process.env`,
// so assigning `TZ` there would not affect `Date`.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const setTimeZone = name => {
  process.env.TZ = name;
};

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(INITIAL_TIME_ZONE);
    await super.teardown();
  }
};
