const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/** Runs a test file in Europe/Berlin. A test sees only a copy of `process.env`, so it cannot. */
module.exports = class BerlinEnvironment extends ReactNativeEnvironment {
  async setup() {
    this.originalTimeZone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = "Europe/Berlin";
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
