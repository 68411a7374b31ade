// These publish only modern or Flow source.
const compiled = [
  '(@|jest-)?react-native',
  '@?expo',
  '@?firebase',
  '@bugsnag',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'flat(bush|queue)',
  'immer',
  'react-redux',
  'standard-navigation',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.native.test.tsx'],
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/jest.setup.js'],
});

module.exports = { projects: ['android', 'ios'].map(projectFor), testTimeout: 300_000 };
