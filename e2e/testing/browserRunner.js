const {availableParallelism} = require('node:os');
const {default: TestRunner} = require('jest-runner');

/** A build or a browser takes two cores by itself. */
const WORKERS = Math.floor(availableParallelism() / 2);

module.exports = class BrowserRunner extends TestRunner {
  isSerial = WORKERS < 2;

  constructor(config, context) {
    super(
      {...config, maxWorkers: Math.min(config.maxWorkers, WORKERS)},
      context,
    );
  }
};
