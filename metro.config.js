const { getDefaultConfig } = require('@react-native/metro-config');

// The default configuration inlines requires, so a module is evaluated on first use.
module.exports = getDefaultConfig(__dirname);
