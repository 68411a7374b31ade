const { createMetroConfig } = require('@urjapath/mobile/metro.shared');

module.exports = createMetroConfig(__dirname);
