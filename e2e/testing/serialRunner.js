const {default: TestRunner} = require('jest-runner');

/** One test file at a time: a build or a browser takes two cores by itself. */
module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};
