const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Skia's own mock draws with this. Loaded by a test environment, outside the
// sandbox, it would not know the tests' typed arrays for what they are.
module.exports = async () => {
  global.CanvasKit = await loadCanvasKit();
};
