const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that are published only as untranspiled source for React Native.
const SOURCE_PACKAGES = ['uniwind', 'uuid'];

function createProject(displayName, platform, directories, setupFiles = []) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFilesAfterEnv: ['setup.js', ...setupFiles].map(
      (name) => `<rootDir>/tests/support/${name}`,
    ),
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SOURCE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'ios', ['app'], ['setup-phone.js', 'setup-screens.js']),
    createProject('android', 'android', ['app'], ['setup-phone.js', 'setup-screens.js']),
    createProject('state', 'ios', ['state'], ['setup-phone.js']),
    createProject('unit', 'ios', ['domain', 'i18n', 'services']),
  ],
};
