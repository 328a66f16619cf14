const { createMetroConfig } = require('./config/metro-config.cjs');

module.exports = createMetroConfig(__dirname);
