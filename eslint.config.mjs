import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'packages/*/{test,e2e}/**'];
const SOURCE_FILES = ['packages/*/{src,dev,bench,scripts}/**/*.{ts,tsx}'];
const CONSOLE_PAGE_FILES = ['packages/server/dev/console/public/**/*.js'];

const DEV_IMPORT = {
  regex: '(^|/)dev(/|$)',
  message: 'src/ must not import dev/. Pass stand-ins from the entry point.',
};

const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    "The barrel bundles every icon. Import 'lucide-react-native/icons/<name>'.",
};

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(black|white)$)/i';

const COLOR_LITERAL = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Color literals belong in src/theme. Use a theme token.',
};

export default defineConfig(
  globalIgnores([
    '**/{build,dist,coverage,test-results,playwright-report,.dev-data}/',
    'packages/mobile/{android,ios}/',
    'packages/mobile/src/services/schema.d.ts',
  ]),
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    ignores: CONSOLE_PAGE_FILES,
    languageOptions: { globals: globals.node },
  },
  {
    files: CONSOLE_PAGE_FILES,
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['packages/mobile/{test/**/*,jest*}.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/mobile/{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/server/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }],
    },
  },
  {
    files: ['packages/mobile/src/**', 'packages/mobile/index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT], paths: [ICON_BARREL_IMPORT] },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'window',
      ],
    },
  },
  {
    files: ['packages/mobile/src/**'],
    ignores: ['packages/mobile/src/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  }
);
