const reactNativePreset = require('@react-native/jest-preset');

const sharedConfig = {
  roots: ['src', 'domain', 'functions', 'dev', 'scripts', 'rules'].map(name => `<rootDir>/${name}`),
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
};

function defineNodeProject(displayName, directories) {
  const testMatch = directories.map(directory => `<rootDir>/${directory}/**/*.test.ts`);
  return {...sharedConfig, displayName, testMatch, testEnvironment: 'node'};
}

function defineScreenProject(platform) {
  return {
    ...sharedConfig,
    preset: '@react-native/jest-preset',
    displayName: platform,
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/dev/testing/screens/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/screens/setup.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  // Each worker renders whole apps; restarting a large one keeps the run within a small machine.
  workerIdleMemoryLimit: '1500MB',
  maxWorkers: 3,
  projects: [
    defineNodeProject('domain', ['domain']),
    defineNodeProject('functions', ['functions', 'scripts', 'dev']),
    defineNodeProject('rules', ['rules']),
    defineScreenProject('android'),
    defineScreenProject('ios'),
  ],
};
