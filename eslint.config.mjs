import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const BROWSER_AND_NODE_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'process', 'Buffer'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

export default typescript.config(
  { ignores: ['android/', 'ios/', '.cache/', 'dist/', 'build/', 'coverage/', 'vendor/'] },
  typescript.configs.strict,
  { ...reactHooks.configs.flat.recommended, files: ['App.tsx', 'src/**', 'dev/**/*.tsx'] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a phone, a string outside Text is an error.',
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
