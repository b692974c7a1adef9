const TESTS = ['*.test.ts', '*.test.tsx', 'test/**'];

// Each layer of src/ may import only from those after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['store'],
  ['api', 'services', 'i18n', 'constants', 'utils'],
].map(folders => folders.map(folder => `./src/${folder}`));

const APP = ['./App.tsx', './src'];

const ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: APP, from: ['./device', './server'] },
  { target: './server', from: [...APP, './device'] },
  { target: './core', from: [...APP, './device', './server'] },
  {
    target: [...APP, './index.js', './core', './device', './server'],
    from: ['./dev', './test', './scripts'],
  },
];

const NATIVE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/google-signin',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-share',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['assets/quran/', 'build/', 'server/dist/', 'test-results/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
        named: true,
      },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: ZONES }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**', 'core/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', ...NATIVE_ONLY],
      },
    },
    { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
