import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const DEV_IMPORTS = {
  regex: '(^|/)dev(/|$)',
  message: 'Release code must not import dev/.',
};
const PLATFORM_IMPORTS = {
  regex: '(^|/)platform(/|$)',
  message: 'Only index.ts and dev/ import platform/. Use the interfaces in services/.',
};
const COMPILER_IMPORTS = {
  regex: '^@tidelock/(story/(?!runtime)|api)|^\\.\\./(compiler|checker|cli)/',
  message: 'Run-time code imports only @tidelock/story/runtime and @tidelock/shared.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|node:|axios|@react-|@tidelock/app)',
  message: 'Rules are pure: no React and no I/O.',
};

const DEVELOPMENT_CHECKS = [
  { selector: "Identifier[name='__DEV__']", message: 'Pass a service from dev/ instead.' },
  { selector: "Identifier[name='NODE_ENV']", message: 'Pass a service from dev/ instead.' },
];
const CLOCK_READS = [
  {
    selector: "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
    message: 'Take the time as a parameter.',
  },
  {
    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
    message: 'Take the time as a parameter.',
  },
];

function restrictFiles(files, importPatterns, syntax = []) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...importPatterns] }],
      'no-restricted-syntax': ['error', ...DEVELOPMENT_CHECKS, ...syntax],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'apps/app/assets/story/', 'test-results/']),
  {
    files: ['apps/**', 'dev/**/*.tsx'],
    extends: [expoConfig],
    // tsc checks module resolution, several times faster than these rules do.
    rules: {
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['apps/app/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro resolves assets through require(), and its configuration files are CommonJS.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictFiles(['packages/**/*.ts'], []),
  restrictFiles(['apps/app/**/*.{ts,tsx}'], [PLATFORM_IMPORTS, COMPILER_IMPORTS]),
  restrictFiles(['apps/app/index.ts', 'apps/app/platform/**/*.ts'], [COMPILER_IMPORTS]),
  restrictFiles(
    ['packages/shared/**/*.ts', 'packages/story/src/runtime/**/*.ts'],
    [IMPURE_IMPORTS, COMPILER_IMPORTS],
    CLOCK_READS,
  ),
);
