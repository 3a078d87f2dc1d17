const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'vcard-creator',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
