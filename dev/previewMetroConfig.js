const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../app/metro.config');

/** The phone's Metro settings, with SQLite's WebAssembly as an asset. */
module.exports = (projectRoot) => {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push('wasm');
    config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
    return config;
};
