// `npm test` runs Jest once per native preset and names it in TEST_PLATFORM.
const platform = process.env.TEST_PLATFORM ?? 'ios';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'firebase/',
  '@firebase/(?!firestore|database)',
  'immer',
  'react-redux',
  '@reduxjs',
  'gifted-charts-core',
  'p-timeout',
  'html-template-tag',
  'html-element-attributes',
  'uqr',
  'country-to-currency',
  'fuzzysort',
];

export default {
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/(app|acceptance)/**/*.test.js'],
  // RTK Query's last timer fires half a second after a test ends.
  openHandlesTimeout: 5000,
  testTimeout: 300_000,
  setupFilesAfterEnv: ['<rootDir>/tests/support/app/setupJest.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Firestore's React Native transport delivers no snapshots under Jest.
  moduleNameMapper: { '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js' },
};
