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

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{engine,app,native,tools}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'extension',
      testMatch: ['<rootDir>/test/extension/**/*.test.ts'],
      globalSetup: '<rootDir>/test/extension/globalSetup.ts',
    },
  ],
};
