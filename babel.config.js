module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [{ test: './index.js', presets: ['./scripts/apiUrlPreset.js'] }],
};
