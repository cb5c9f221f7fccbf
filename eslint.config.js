const expo = require('eslint-config-expo/flat');
const unusedImports = require('eslint-plugin-unused-imports');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const layer = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: screens, features, core.',
});
const nodeOnly = {
  regex: '^node:|(^|/)(tools|tests)/|platform/node(/|$)',
  message: 'This code runs on a phone.',
};
const barrels = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import the one icon or function: the index adds thousands of modules.',
};
const hosts = { regex: '^(react|expo|@react|zustand)', message: 'Core is plain TypeScript.' };
const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: ['src/platform/node/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [nodeOnly, barrels, ...patterns] }] },
});
const waysToCallOut = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: 'The app contacts nothing but the PostgreSQL servers that the user chose.',
}));
const missingOnHermes = { message: 'Hermes lacks it.' };

module.exports = defineConfig([
  { ignores: ['.cache/', '.expo/', 'android/', 'ios/', 'dist/', 'coverage/'] },
  expo,
  {
    plugins: { 'unused-imports': unusedImports },
    rules: {
      'unused-imports/no-unused-imports': 'error',
      // The type checker does these, far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['engine/**', 'tools/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['src/**'],
    ignores: ['src/platform/node/**', 'src/platform/preview-host.web.ts'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', '__dirname', 'WebAssembly', ...waysToCallOut],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingOnHermes },
        { object: 'Object', property: 'groupBy', ...missingOnHermes },
        { object: 'Map', property: 'groupBy', ...missingOnHermes },
        { object: 'Array', property: 'fromAsync', ...missingOnHermes },
      ],
    },
  },
  forbid('src/**'),
  forbid('src/core/**', hosts, layer('features', 'screens', 'navigation', 'platform', 'ui')),
  forbid('src/platform/**', layer('features', 'screens', 'navigation', 'ui')),
  forbid('src/ui/**', layer('features', 'screens', 'navigation')),
  forbid('src/features/**', layer('screens', 'navigation')),
]);
