module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components in use, as Paper's documentation advises.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
