const resolveForReanimated = require('react-native-reanimated/jest/resolver');
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const REACT_NATIVE_PACKAGE = /react-native|react-navigation/;

// Jest runs on Node, so Firebase and the server code that arranges test data need their Node builds.
module.exports = (request, options) =>
  REACT_NATIVE_PACKAGE.test(request) || REACT_NATIVE_PACKAGE.test(options.basedir)
    ? resolveForReanimated(request, {
        ...options,
        defaultResolver: (path, pathOptions) =>
          resolveForReactNative(path, {...pathOptions, defaultResolver: options.defaultResolver}),
      })
    : options.defaultResolver(request, {...options, conditions: ['node', 'require', 'default']});
