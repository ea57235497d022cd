import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-webview',
];

/** Restricts `files` to the workspace packages in `allowedPackages`, and forbids `forbiddenLibraries`. */
function createImportBoundary(files, allowedPackages, forbiddenLibraries = []) {
  const patterns = [
    {
      group: ['@phin/*', ...allowedPackages.map((name) => `!${name}`)],
      message: 'Imports go one way: mobile → chart → core ← server. No package imports dev/.',
    },
    {
      regex: '^(\\.\\./)+((core|chart|mobile|server)/src|dev|e2e|benchmarks|packages)/',
      message: 'A relative import must stay inside its package.',
    },
    ...forbiddenLibraries.map((name) => ({ group: [name], message: 'See the boundaries in docs/architecture.md.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['**/dist/', 'packages/mobile/android/', 'packages/mobile/ios/', 'e2e/test-results/'] },
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['packages/{chart,mobile}/**/*.{ts,tsx}', '{dev,benchmarks}/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Asymmetric matchers such as expect.any() are typed `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
  createImportBoundary(['packages/core/**'], [], ['node:*', 'react', 'react-native*']),
  createImportBoundary(['packages/server/**'], ['@phin/core']),
  createImportBoundary(['packages/chart/**'], ['@phin/core'], ['axios', '@react-navigation/*', '@tanstack/*']),
  createImportBoundary(['packages/mobile/**'], ['@phin/core', '@phin/chart'], DEVICE_LIBRARIES),
  createImportBoundary(['packages/mobile/src/platform/**'], ['@phin/core', '@phin/chart']),
);
