const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests a global `setTimeZone(name)`. A test file sees only a copy of `process.env`, so
 * setting `TZ` there has no effect; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
