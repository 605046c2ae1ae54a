const preset = require('jest-expo/jest-preset');

const [dependencyPattern, ...otherPatterns] = preset.transformIgnorePatterns;
const esModulePackages = ['@formatjs', '@notifee', '@gorhom', 'd3-', 'internmap'];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', './src/testing/removeNonHermesIntl.ts'],
  setupFilesAfterEnv: ['./src/testing/setupTests.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    dependencyPattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
    ...otherPatterns,
  ],
};
