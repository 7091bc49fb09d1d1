const { join } = require('node:path');

module.exports = {
  dependencies: {
    'soegana-native': { root: join(__dirname, 'native', 'module') },
  },
};
