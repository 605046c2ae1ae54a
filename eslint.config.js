const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCTION_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'];
const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

/** Each layer may import only from the layers after it. */
const LAYERS = [['screens'], ['hooks', 'components'], ['stores'], ['services'], ['domain']];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: screens, hooks and components, stores, services, domain.',
  })),
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './e2e', './src/testing'],
    message: 'Production code imports no stand-in and no test code.',
  },
];

const environmentBranches = [
  { selector: "Identifier[name='__DEV__']", message: 'Pass a stand-in from dev/ instead.' },
  { selector: "Literal[value='web']", message: 'Production code has no web branch.' },
  { selector: "Property[key.name='web']", message: 'Production code has no web branch.' },
];

/** TypeScript, Node and Chromium accept these, so only a phone would fail on them. */
const methodsMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((method) => ({ ...method, message: 'Hermes does not have it.' }));

const styleLiterals = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a colour token from src/theme.',
  },
  {
    selector: 'Property[key.name=/^(fontSize|border\\w*Radius)$/] > Literal',
    message: 'Use a type or radius token from src/theme.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', 'output', '**/dist', '**/.expo', 'src/services/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'label',
              'message',
              'placeholder',
              'aria-label',
              'accessibility(Label|Hint)',
            ],
          },
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'dayjs/plugin/timezone', message: 'It is wrong on Hermes; use domain/time.' },
            { name: '@expo/vector-icons', message: 'Import by subpath, or every font ships.' },
            { name: '@expo-google-fonts/sora', message: 'Import by subpath, or every font ships.' },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...methodsMissingInHermes],
      'no-restricted-syntax': ['error', ...environmentBranches, ...styleLiterals],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...environmentBranches] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'domain/ has no React and no I/O.' }] },
      ],
    },
  },
  {
    // The domain's records are aliases of the generated API types, so that each is declared once.
    files: ['src/domain/models.ts'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    // require() defers evaluation: of a language until it is chosen, of a mock until Jest needs it.
    files: ['src/i18n/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
