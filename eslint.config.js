import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A directory may import from those that follow it.
const APP_LAYERS = ['app', 'components', 'hooks', 'providers', 'state', 'lib', 'domain'];

const zones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: [...APP_LAYERS.slice(0, index), 'server', 'dev', 'tests', 'bench'].map((directory) => `./${directory}`),
  })),
  {
    target: './server',
    from: [...APP_LAYERS.slice(0, -1), 'dev', 'tests', 'bench'].map((directory) => `./${directory}`),
  },
  { target: ['./index.js', './registerApp.js'], from: ['./server', './dev', './tests'] },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      // These parse every imported package, and the bundler and tests already report what they would find.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*'] }] },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }] },
  },
  {
    files: ['server/**', 'dev/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['tests/app/**', 'tests/acceptance/**', 'tests/support/app/**'],
    languageOptions: { globals: globals.jest },
  },
]);
