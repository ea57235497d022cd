module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must follow every plugin that transforms syntax.
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: [['transform-inline-environment-variables', { include: ['PHIN_API_URL'] }]] },
  },
};
