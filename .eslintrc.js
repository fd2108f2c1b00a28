// A folder of src/ may import only from those below it in this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'sync',
  'redux',
  'storage',
  'api',
  'services',
  'text',
  'types',
  'theme',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
  message: 'Imports within src/ point down the layers.',
}));

const zones = [
  ...upwardImports,
  {
    target: './src/components/ui',
    from: ['./src'],
    except: ['./components/ui', './theme'],
    message: 'The UI kit knows only the theme.',
  },
  {
    target: ['./index.js', './src', './domain', './server/src'],
    from: ['./dev', './test', './bench', './server/test'],
    message: 'Shipped code knows nothing of development.',
  },
  { target: ['./src', './domain'], from: './server' },
  { target: ['./server', './domain'], from: './src' },
  {
    target: ['./src/*.{ts,tsx}', './src/!(services)/**/*'],
    from: './src/services/device',
    message: 'Device services are handed in by an entry file.',
  },
];

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-geolocation-service',
  'react-native-iap',
  'react-native-keychain',
  'react-native-nfc-manager',
  'react-native-share',
  'react-native-view-shot',
].map(name => ({ name, message: 'Only src/services/device imports this.' }));

const NEVER_IN_SRC = [
  { name: '@env', message: 'Only entry files read build settings.' },
  {
    name: 'lucide-react-native',
    message: 'The barrel adds 2 MB. Import icon by icon.',
  },
];

const TESTS = ['**/*.test.*', 'test/**', 'server/test/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['!.*.js', 'server/dist', 'android', 'ios', 'vendor'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', '{src,domain,server}/**/*.{ts,tsx}'],
      excludedFiles: TESTS,
      rules: { 'import/no-restricted-paths': ['error', { zones }] },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-imports': [
          'error',
          ...NEVER_IN_SRC,
          ...PHONE_ONLY_LIBRARIES,
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/services/device/**/*.{ts,tsx}'],
      rules: { 'no-restricted-imports': ['error', ...NEVER_IN_SRC] },
    },
    {
      // The Scene type gives these their types.
      files: ['dev/screenshots/scenes/*'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
    },
    { files: ['server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    {
      files: ['{test,server/test}/**/*.{js,ts,tsx}'],
      env: { jest: true, node: true },
    },
  ],
};
