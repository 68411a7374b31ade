const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that all of the app's entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With `inlineRequires`, a module is evaluated when one of its named imports is first used.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
