const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const OUTSIDE_APP = {
  regex: '^(\\.\\./)+(dev|server|test)/|^react-native-web|^react-dom',
  message: 'The app imports nothing from dev/, server/, test/ or the browser preview.',
};
const DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: 'Metro bundles the whole index; import from date-fns/<function>.',
};
const DEV_FAKES = {
  regex: '^(\\.\\./)+dev/',
  message: 'A unit test that uses a fake from dev/ belongs in test/unit.',
};
const NATIVE_SERVICES = {
  regex: '/native/',
  message: 'Only an entry point imports services/native; use the services passed to <App>.',
};
const SCREENS = { regex: '/(screens|navigation)/', message: 'Imports point away from screens.' };
const STORES = {
  regex: '/stores/(?!api/generatedApi$)',
  message: 'This layer may import only the generated API types from stores.',
};
const SERVICES = { regex: '/services/', message: 'This layer takes its input as arguments.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [OUTSIDE_APP, DATE_FNS_INDEX, ...patterns] }],
    },
  };
}

module.exports = typescript.config(
  { ignores: ['server', 'android', 'ios', 'build', 'src/stores/api/generatedApi.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'hint',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
          words: { exclude: ['[^a-zA-Z]+'] },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'message', 'subtitle', 'title'] },
        },
      ],
    },
  },
  { files: ['**/*.d.ts'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  {
    files: ['src/**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_FAKES] }] },
  },
  restrictImports(['src/**'], [NATIVE_SERVICES]),
  restrictImports(['src/stores/**'], [NATIVE_SERVICES, SCREENS]),
  restrictImports(['src/services/**'], [NATIVE_SERVICES, SCREENS, STORES]),
  restrictImports(['src/{components,models,theme}/**'], [SCREENS, STORES, SERVICES]),
  {
    files: [...TEST_FILES, 'test/**'],
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
