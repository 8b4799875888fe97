const babel = require('babel-jest').default.createTransformer();

// Babel's output is the same for iOS and Android, so the second project can use the first one's cache.
module.exports = {
  ...babel,
  getCacheKey: (source, path, options) => babel.getCacheKey(source, path, { ...options, configString: '' }),
};
