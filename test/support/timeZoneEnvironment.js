const { TestEnvironment } = require('jest-environment-node');

// Tests see a copy of process.env, so TZ can only be changed from outside the sandbox.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone('UTC');
  }
};
