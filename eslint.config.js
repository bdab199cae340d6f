const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const hermesRules = require('./server/eslint.hermes.cjs');

const sourceImportPatterns = [
  { regex: '(^|/)dev/', message: 'Production source must not import dev/.' },
  { regex: '(^|/)server/', message: 'The app imports only @domain/* from the server.' },
  { regex: '^@react-navigation/', message: 'Use expo-router/react-navigation.' },
  {
    regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
    message: 'Import a subpath: Metro bundles the whole index.',
  },
];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'src/api/generated.ts'] },
  expoConfig,
  {
    // tsc reports these faster, without parsing node_modules.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.ts', '{src,dev,scripts,benchmark}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: { ...hermesRules, 'no-restricted-imports': ['error', { patterns: sourceImportPatterns }] },
  },
  {
    files: ['src/{components,sync,theme,utils}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...sourceImportPatterns,
            { regex: '/features/', message: 'Shared code imports no feature.' },
          ],
        },
      ],
    },
  },
  // A Playwright fixture destructures its first parameter and calls a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
