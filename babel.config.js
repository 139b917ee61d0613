module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must stay last.
  plugins: ['./scripts/babel/inlineApiUrl.js', 'react-native-worklets/plugin'],
};
