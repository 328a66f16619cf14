import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'content/pack']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject stand-ins from a dev entry point.' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['app/src/**', 'dev/browser/**', 'dev/phone/**'].map((directory) => `${directory}/*.{ts,tsx}`),
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,server,domain,content}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: Metro bundles every icon of the index.',
            },
            {
              name: 'react-native',
              importNames: ['Modal', 'Alert'],
              message: 'Native modals cover the SOS button. Use Sheet or useConfirm from app/src/ui.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.pattern=/\\\\[bBwW]/]',
          message: '\\b and \\w do not match Georgian or Cyrillic. Use Unicode property classes.',
        },
        {
          selector: 'Property[key.name="textTransform"]',
          message: 'textTransform converts Georgian to Mtavruli.',
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.cjs', 'test/native/**/*.{ts,tsx}'],
    languageOptions: { globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
