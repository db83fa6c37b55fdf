const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

// Without this file, Metro would use the parent directory's, which excludes this directory.
const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
