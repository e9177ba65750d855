const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native|@?expo|@react-navigation|@maplibre|nativewind';

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/stand-in-environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phone.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty.js',
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so requests go through Node's own HTTP.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
