const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that are published as TypeScript or ES modules for React Native.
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
    transform: {
      // Jest runs `import()` only in its experimental ESM mode.
      'crash-report\\.service\\.js$': [
        'babel-jest',
        { plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SOURCE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, the first test of a run also transforms React Native.
  testTimeout: 300_000,
  projects: [
    createProject('ios', 'ios', ['app'], ['setup-phone.js', 'setup-screens.js']),
    createProject('android', 'android', ['app'], ['setup-phone.js', 'setup-screens.js']),
    createProject('state', 'ios', ['state', 'services'], ['setup-phone.js']),
    createProject('unit', 'ios', ['domain', 'i18n'], ['setup-properties.js']),
  ],
};
