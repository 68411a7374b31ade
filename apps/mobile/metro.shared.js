const { getDefaultConfig } = require('expo/metro-config');

// Metro's default list, and Redux Toolkit: inlined, it also resolves to its CommonJS build.
const nonInlinedRequires = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  '@reduxjs/toolkit',
];

/** The Metro configuration that all of the app's entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With `inlineRequires`, a module is evaluated when one of its named imports is first used.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires },
  });
  return config;
}

module.exports = { createMetroConfig };
