const { createTransformer } = require('babel-jest');

const transformer = createTransformer();

// Babel's output is the same in every Jest project, so the project's configuration is left out of the key.
module.exports = {
  ...transformer,
  getCacheKey: (source, filePath, options) =>
    transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
};
