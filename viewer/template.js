// Under Node the viewer is built on import. For a phone's bundle,
// metro.config.js puts the built text in this module's place.
module.exports = require('./build').buildViewer();
