const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const BROWSER_GLOBALS = [
  'close',
  'confirm',
  'crypto',
  'document',
  'event',
  'focus',
  'history',
  'length',
  'localStorage',
  'location',
  'name',
  'open',
  'origin',
  'parent',
  'screen',
  'status',
  'stop',
  'top',
  'window',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'android/', 'ios/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    // tsc reports these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'max-lines': ['error', 300],
      // tsc accepts these browser globals, which a phone lacks.
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**'], message: 'The release must build without dev/.' }] },
      ],
    },
  },
  // Playwright names a fixture's callback `use`, and requires `{}` when it uses no other fixture.
  {
    files: ['e2e/**', 'dev/screenshots/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
