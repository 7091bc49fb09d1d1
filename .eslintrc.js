const PHONE_ONLY_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/image-editor',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-permissions',
];

/** Matches relative imports of the top-level `directories` from any depth. */
function createDirectoryPatterns(...directories) {
  const prefixes = ['./', '../', '../../', '../../../', '../../../../'];
  return directories.flatMap(directory => prefixes.map(prefix => `${prefix}${directory}/*`));
}

function restrictImports(files, patterns) {
  const unshipped = [...createDirectoryPatterns('dev', 'test', 'tools'), 'node:*'];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [...unshipped, ...patterns] }] } };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/dist/', '/generated/', '/android/', '/ios/', '/vendor/', 'nitrogen/', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    // memo(function Name() {}) repeats the name for React DevTools.
    { files: ['src/**/*.tsx'], rules: { '@typescript-eslint/no-shadow': 'off' } },
    // The lexicon is a packed binary format.
    { files: ['engine/**', 'tools/**'], rules: { 'no-bitwise': 'off' } },
    restrictImports(
      ['engine/**'],
      [...createDirectoryPatterns('src', 'native', 'extension', 'generated'), 'react*', '@react-native*'],
    ),
    restrictImports(
      ['App.tsx', 'src/**'],
      [...createDirectoryPatterns('native', 'extension'), ...PHONE_ONLY_PACKAGES],
    ),
    restrictImports(
      ['./index.js', 'native/**'],
      [...createDirectoryPatterns('src', 'extension'), '!**/src/services'],
    ),
    restrictImports(
      ['extension/*/**'],
      [...createDirectoryPatterns('src', 'native'), '!**/src/theme', ...PHONE_ONLY_PACKAGES],
    ),
  ],
};
