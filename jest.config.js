// These packages ship only ES modules or untranspiled source.
const NODE_PACKAGES_TO_TRANSFORM = 'jose|uuid';
const APP_PACKAGES_TO_TRANSFORM =
  'uuid|(jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify/flash-list|expo[^/]*|standard-navigation';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Domain rules, repositories, the sync engine and the server: everything without React Native.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${NODE_PACKAGES_TO_TRANSFORM})/)`],
    },
    {
      // Components and native adapters.
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['<rootDir>/test/support/setUpLibraryMocks.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${APP_PACKAGES_TO_TRANSFORM})/)`],
    },
  ],
};
