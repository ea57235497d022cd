const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const platform = process.env.TEST_PLATFORM ?? 'ios';

/**
 * Resolves platform-specific modules for TEST_PLATFORM. A second Jest configuration could do the same, but would not
 * share the transform cache, and would compile React Native again.
 */
module.exports = function resolveModule(request, options) {
  const extensions = options.extensions?.map((extension) => extension.replace('.ios.', `.${platform}.`));
  return resolveWithReanimated(request, { ...options, extensions });
};
