const reactNativeConfig = require('@react-native/eslint-config/flat');

const MISSING_IN_HERMES = 'Hermes lacks this or implements only part of it.';

module.exports = [
  { ignores: ['android', 'ios', 'server/dist', '.data', 'screenshots', 'test-results'] },
  ...reactNativeConfig,
  {
    rules: { 'react/react-in-jsx-scope': 'off', curly: 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**', 'contract/**'],
    ignores: ['src/infrastructure/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'URL', 'URLSearchParams'].map(name => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
];
