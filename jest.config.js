const reactNativePreset = require('@react-native/jest-preset');

/** Tests without React Native run on Node's own syntax, which keeps the engine fast. */
const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    fakeTimers: { enableGlobally: true },
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/screens/support/cssTransformer.js' },
    transformIgnorePatterns: [
      'node_modules/(?!@?react-native|@react-navigation|@gorhom|lucide-react-native|nativewind|standard-navigation)',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{engine,app,native,tools}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.ts',
    },
    {
      ...nodeProject,
      displayName: 'extension',
      testMatch: ['<rootDir>/test/extension/**/*.test.ts'],
      globalSetup: '<rootDir>/test/extension/globalSetup.ts',
    },
  ],
};
