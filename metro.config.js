const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro would otherwise watch the server's packages and uploaded media.
    blockList: /[\\/]server[\\/](\.venv|var)[\\/]/,
  },
});
