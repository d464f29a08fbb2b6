import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];

const NO_DEV_OR_TEST = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Shipped code must not import development or test code.',
};
const NO_BACKEND = { group: ['**/backend/**'], message: 'Share code through @quartermean/core.' };
const NO_FRONTEND = { group: ['**/frontend/**'], message: 'Share code through @quartermean/core.' };
const NO_PLATFORM = {
  group: ['node:*', 'react', 'react-*', 'expo', 'expo-*'],
  message: 'core has no React, I/O or platform dependency.',
};
const NO_IO = {
  group: ['axios', 'expo', 'expo-*', '@react-native-async-storage/*', '**/services/**'],
  message: 'Screens perform I/O through hooks only.',
};
const NO_TO_SORTED = { property: 'toSorted', message: 'Not available in every Hermes release.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_OR_TEST, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.build/',
    'frontend/{android,ios}/',
    'test-results/',
  ]),
  js.configs.recommended,
  { ignores: ['core/**', 'frontend/src/**'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['frontend/**/*.js', 'test/native/**/*.js'], extends: [expoConfig] },
  { files: ['test/native/**', '**/*.native.test.js'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/**/*.js', 'frontend/**/*.js'],
    rules: { 'no-restricted-properties': ['error', NO_TO_SORTED] },
  },
  restrictImports(['core/**/*.js'], [NO_BACKEND, NO_FRONTEND, NO_PLATFORM]),
  restrictImports(['backend/**/*.js'], [NO_FRONTEND]),
  restrictImports(['frontend/**/*.js'], [NO_BACKEND]),
  restrictImports(['frontend/src/screens/**/*.js'], [NO_BACKEND, NO_IO]),
]);
