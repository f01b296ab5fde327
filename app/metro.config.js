const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro shares one transform cache between checkouts and keys it by relative path, but the
// 'use dom' transform emits absolute paths. The checkout's path must therefore be in the key.
config.cacheVersion = __dirname;
// A module runs when it is first used: launch runs no unopened screen, and a background task none.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
