/** Libraries that publish ES modules or TypeScript for React Native. */
const UNCOMPILED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@tanstack',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

/** Like Metro's inline requires, this loads a library's module on first use, so unused ones are never compiled. */
const LIBRARY_BABEL_OPTIONS = {
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
};

// Jest runs the component tests (*.test.tsx) on React Native itself. Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  // The first test of a file also loads the React Native modules that it renders.
  testTimeout: 120_000,
  resolver: '<rootDir>/test/platformResolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
  // Metro also resolves this package to its source.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    'node_modules/.+\\.(js|ts|tsx)$': ['babel-jest', LIBRARY_BABEL_OPTIONS],
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
};
