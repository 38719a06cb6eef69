// Name prefixes of the packages that ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
