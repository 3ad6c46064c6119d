const reactHooks = require('eslint-plugin-react-hooks');
const typescriptEslint = require('typescript-eslint');

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  'expo',
  'expo-*',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];
const TEST_FILES = ['**/__tests__/**'];

/** Restricts the imports of shipped `files`. None of them may import `dev/` or `test/`. */
function restrictImports(files, directories, packages = NATIVE_ONLY_PACKAGES) {
  const directoryPattern = `^(\\.\\.?/)+(src/)?(${[...directories, 'dev', 'test'].join('|')})/`;
  const patterns = [
    {
      regex: directoryPattern,
      message: 'This import reverses the order of layers in docs/architecture.md.',
    },
    ...(packages.length > 0
      ? [{ group: packages, message: 'This layer must not depend on this package.' }]
      : []),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = typescriptEslint.config(
  { ignores: ['android', 'ios', 'server/dist', '**/node_modules', '.data', 'test-results'] },
  typescriptEslint.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-control-regex': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['test/e2e/**', 'test/screenshots/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'groupBy',
          'withResolvers',
          'formatToParts',
          'supportedValuesOf',
        ].map(property => ({ property, message: 'Hermes does not implement this correctly.' })),
        { object: 'Date', property: 'now', message: 'Read the time from DeviceServices.clock.' },
      ],
    },
  },
  { files: ['src/native/**'], rules: { 'no-restricted-properties': 'off' } },
  restrictImports(['index.js', 'src/native/**'], ['features', 'screens', 'navigation'], []),
  restrictImports(['App.tsx', 'src/app/**'], ['native']),
  restrictImports(['src/navigation/**', 'src/screens/**'], ['native', 'app']),
  restrictImports(['src/features/**'], ['native', 'app', 'screens']),
  restrictImports(
    ['src/core/**', 'src/stores/**'],
    ['native', 'app', 'screens', 'navigation', 'features', 'ui'],
  ),
  restrictImports(
    ['src/ui/**'],
    ['native', 'app', 'screens', 'navigation', 'features', 'stores', 'core(?!/device)'],
  ),
  restrictImports(['domain/**'], ['src', 'server'], ['node:*', 'react*', 'dayjs/plugin/timezone']),
  restrictImports(['server/src/**'], ['src'], ['react*']),
);
