import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];
const interfaces = ['apps/**/*.{ts,tsx}', 'dev/{browser,phone,back-office}/**/*.{ts,tsx}'];

const devCode = {
  group: ['@urjapath/dev-*', '**/dev/**'],
  message: 'The product never imports dev/. A dev entry point hands stand-ins in.',
};
const backends = {
  group: ['firebase', 'firebase/*', 'firebase-*', 'axios'],
  message: 'Only services touch Firebase or HTTP.',
};
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev', '.cache', 'test-results', 'playwright-report']),
  {
    files: interfaces,
    extends: [expo],
    // The type checker already resolves every import, and does it many times faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['apps/**', 'functions/**', 'ops/**', 'packages/**'], [devCode]),
  forbid(
    ['packages/domain/src/**'],
    [
      devCode,
      {
        group: [...backends.group, 'react', 'react-*', 'expo', 'expo-*', 'node:*'],
        message: 'The domain package is pure, so that the phone and the server can share it.',
      },
    ],
  ),
  {
    files: ['packages/domain/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain package is told the time.' },
      ],
    },
  },
  forbid(['apps/*/src/**'], [devCode, backends], ['apps/*/src/services/**']),
  forbid(
    ['apps/mobile/src/{screens,components}/**'],
    [
      devCode,
      backends,
      {
        group: ['@/services/*'],
        allowTypeImports: true,
        message: 'Screens use hooks, and hooks use services.',
      },
    ],
  ),
  {
    files: ['apps/*/src/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'subtitle', 'placeholder', 'message', 'aria-label', 'alt'],
          },
          callees: { exclude: ['t', 'sentence', 'includes', 'startsWith', 'endsWith'] },
          words: { exclude: [/^[^\p{L}]+$/u] },
        },
      ],
    },
  },
);
