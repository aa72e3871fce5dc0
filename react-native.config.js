const path = require('node:path');

module.exports = {
  dependencies: {
    'vendor-camera': {root: path.join(__dirname, 'modules/vendor-camera')},
  },
};
