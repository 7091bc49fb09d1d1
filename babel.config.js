module.exports = {
  // nativewind/babel includes react-native-worklets/plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
