const { getDefaultConfig } = require("expo/metro-config");

// Without this file, Metro would use the parent directory's, which excludes this directory.
module.exports = getDefaultConfig(__dirname);
