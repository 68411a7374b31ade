const { createMetroConfig } = require('@urjapath/mobile/metro.shared');

const config = createMetroConfig(__dirname);
// The QR decoder is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
