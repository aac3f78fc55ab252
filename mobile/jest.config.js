const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  'expo.*',
  '@expo',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '/e2e/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 30_000,
  // The pure rules cannot differ by platform, so they run under one preset.
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/**/*.test.ts?(x)', '!**/src/domain/**']),
  ],
};
