const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const NODE_TEST_DIRECTORIES = ['api', 'database', 'domain', 'services', 'sync'];
const PRESET_TEST_DIRECTORIES = ['acceptance', 'components', 'features', 'platform', 'screens'];

const createTestPatterns = (directories) => directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);

const createPresetProject = (platformName) => ({
  displayName: platformName,
  preset: `jest-expo/${platformName}`,
  testMatch: createTestPatterns(PRESET_TEST_DIRECTORIES),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js', '<rootDir>/test/support/setUpScreenTests.js'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: createTestPatterns(NODE_TEST_DIRECTORIES),
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
    },
    createPresetProject('ios'),
    createPresetProject('android'),
  ],
};
