const { getDefaultConfig } = require('expo/metro-config');

/**
 * Expo's defaults with inline requires: a module is evaluated on first use, not at start-up, so SOS does
 * not wait for other features. A module that is needed for its side effects takes a bare `import 'name'`.
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Escaping takes 6 bytes for each Georgian, Russian or map character of a minified bundle.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
}

module.exports = { createMetroConfig };
