const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const featureNames = readdirSync(join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  { target: './src/shared', from: ['./src/data', './src/features', './src/app'] },
  { target: './src/data', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  { target: './modules', from: './src' },
  { target: ['./src', './modules', './plugins', './index.ts'], from: ['./dev', './test', './e2e'] },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
];

const colorLiteralBan = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Read colors from useColors().',
};

const looseTextBan = {
  selector:
    'JSXElement:not([openingElement.name.name=/Text$|Label$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=Literal])',
  message: 'Text outside a Text component is an error on a phone.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // These rules parse every imported package; tsc reports the same errors in source files.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'document', 'window', 'fetch'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts', 'PluralRules', 'ListFormat'].map(
          (property) => ({ property, message: 'Hermes does not implement it.' }),
        ),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', colorLiteralBan, looseTextBan] },
  },
  {
    files: ['src/features/**', 'src/app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert', 'Switch'],
          message: 'Use the component from src/shared/ui.',
        },
      ],
    },
  },
  {
    files: ['src/shared/formulation/**', 'src/shared/format/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
]);
