const { createMetroConfig } = require('@travel-safety/app/config/metro-config.cjs');

module.exports = createMetroConfig(__dirname);
