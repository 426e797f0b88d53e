const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PRODUCT_FILES = ['index.ts', 'AppRoot.tsx', '{app,components,store,lib,widgets}/**'];
const HERMES_MESSAGE = 'Hermes does not implement this method.';

/** Returns a config entry that forbids the imports in `patterns` within `files`. */
function forbidImports(files, patterns) {
  const group = ['@/dev/*', '@/test/*', '@/scripts/*', '../*', ...patterns];
  const message = 'Imports point one way: app → components → store → lib. See docs/architecture.md.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

const ABOVE_LIB = ['@/app/*', '@/components/*', '@/store/*'];
const NATIVE_MODULES = ['react', 'react-native*', 'expo*', '@expo/*', '@react-native*', '@/lib/services/*'];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'output/', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc resolves these, with the platform extensions and type-only exports that the rules lack.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'dev/ hands stand-ins in as services.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Product code has no browser branch; use dev/.' },
      ],
    },
  },
  forbidImports(PRODUCT_FILES, []),
  forbidImports(['components/**'], ['@/app/*']),
  forbidImports(['components/ui/**'], ['@/app/*', '@/store/*', '@/lib/session/*', '@/lib/scheduling/*']),
  forbidImports(['store/**'], ['@/app/*', '@/components/*']),
  forbidImports(['lib/**', 'widgets/**'], ABOVE_LIB),
  forbidImports(['lib/scheduling/**', 'lib/session/**'], [...ABOVE_LIB, ...NATIVE_MODULES]),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
