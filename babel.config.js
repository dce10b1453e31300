module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-define', { 'process.env.ROTORVIA_API_URL': process.env.ROTORVIA_API_URL }],
    'react-native-worklets/plugin',
  ],
};
