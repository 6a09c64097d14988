const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TOOLING_IMPORTS = ['@test/*', '**/dev/**', '**/test/**', 'node:*'];
const UI_IMPORTS = ['@/presentation/*', '@/app/*'];
const DEVICE_IMPORTS = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];
const IO_IMPORTS = ['@/store/*', '@/sync/*', '@/api/*', '@/adapters/*', '@/i18n/*', '@/dataset/*'];

function restrictImports(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'backend/',
    'frontend/src/api/schema.d.ts',
    'frontend/src/dataset/bundled/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript and Jest resolve imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{frontend,dataset,benchmark,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines-per-function': ['error', { max: 60, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['frontend/src/**'],
    rules: {
      ...restrictImports(TOOLING_IMPORTS, 'The app imports no development or test code.'),
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
        ].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['frontend/src/{store,sync,api,adapters}/**'],
    rules: restrictImports(
      [...TOOLING_IMPORTS, ...UI_IMPORTS],
      'Imports point from presentation to store and sync, and from there to domain.',
    ),
  },
  {
    files: ['frontend/src/domain/**'],
    rules: {
      ...restrictImports(
        [...TOOLING_IMPORTS, ...UI_IMPORTS, ...DEVICE_IMPORTS, ...IO_IMPORTS],
        'The domain imports no React, Expo or I/O.',
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "NewExpression[callee.name='Date'][arguments.length=0]",
            "CallExpression[callee.name='dayjs'][arguments.length=0]",
            "MemberExpression[object.name='Date'][property.name='now']",
          ].join(', '),
          message: 'The domain takes the current date as a parameter.',
        },
      ],
    },
  },
]);
