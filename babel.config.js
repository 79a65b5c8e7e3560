const {dependencies} = require('./package.json');

module.exports = {
  presets: [
    // With the runtime's version, Babel imports its newer helpers instead of copying them into files.
    ['module:@react-native/babel-preset', {enableBabelRuntime: dependencies['@babel/runtime']}],
  ],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@domain': './domain'}}],
    'react-native-worklets/plugin',
  ],
};
