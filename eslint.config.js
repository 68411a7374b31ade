import { readdirSync } from 'node:fs';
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

const APP = 'apps/mobile/src';
/** From the top. Each imports only those after it, and the foundations. */
const appLayers = ['launch', 'navigation', 'screens', 'components', 'hooks', 'services', 'store'];
const appFoundations = ['adapters', 'i18n', 'theme', 'types', 'utils'];
const appFlows = readdirSync(new URL(`${APP}/screens`, import.meta.url));

// With no `..`, every import of code in another directory starts with `@/`, as the patterns expect.
const parentDirectory = {
  regex: '(^|/)\\.\\.(/|$)(?!.*assets/)',
  message: 'Import from outside this directory through `@/`.',
};
const entryCode = {
  regex: '^@/(create-app|platform)(/|$)',
  message: 'Only an entry point imports createApp or an adapter implementation.',
};
const dataAccess = {
  regex: '^@/(services|store|hooks/use-live)(/|$)',
  allowTypeImports: true,
  message: 'Screens and components reach data through a hook, in a file named use-*.ts.',
};

function createLayerPattern(layers) {
  return {
    regex: `^@/(${layers.join('|')})(/|$)`,
    message: `Imports run one way: ${appLayers.join(', ')}.`,
  };
}

function getLayerPatterns(layer) {
  const upperLayers = appLayers.slice(0, appLayers.indexOf(layer));
  const patterns = [devCode, parentDirectory, entryCode, createLayerPattern(upperLayers)];
  return layer === 'services' ? patterns : [...patterns, backends];
}

/** In a directory of screens or components, only the hooks have data access. */
function restrictViewImports(directory, patterns) {
  return [
    forbid([`${APP}/${directory}/**`], [...patterns, dataAccess]),
    forbid([`${APP}/${directory}/**/use-*.ts`], patterns),
  ];
}

function restrictFlowImports(flow) {
  const otherFlows = {
    regex: `^@/screens/(?!${flow}/)`,
    message: 'A flow never imports another. Move shared code to components/SUBJECT/ or hooks/.',
  };
  return restrictViewImports(`screens/${flow}`, [...getLayerPatterns('screens'), otherFlows]);
}

const appImportRules = [
  forbid([`${APP}/**`], [devCode, backends, parentDirectory]),
  ...['navigation', 'hooks', 'services', 'store'].map((layer) =>
    forbid([`${APP}/${layer}/**`], getLayerPatterns(layer)),
  ),
  ...appFlows.flatMap(restrictFlowImports),
  ...restrictViewImports('components', getLayerPatterns('components')),
  forbid(
    appFoundations.map((directory) => `${APP}/${directory}/**`),
    [
      devCode,
      { ...backends, allowTypeImports: true },
      parentDirectory,
      entryCode,
      createLayerPattern(appLayers),
    ],
  ),
];

const nonTextElement = ':matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment)';
const childExpression = `${nonTextElement} > JSXExpressionContainer`;
const textCall = 'CallExpression[callee.name=/^(t|sentence|describeFailure|joinFacts|format.+)$/]';
const stringValue = `:matches(Literal[value=type(string)], TemplateLiteral, ${textCall})`;
const rawText = {
  selector: [
    // JSX drops whitespace only where it contains a line break.
    `${nonTextElement} > JSXText[value=/\\S|^ +$/]`,
    `${childExpression} > ${stringValue}`,
    `${childExpression} > :matches(ConditionalExpression, LogicalExpression) > ${stringValue}`,
  ].join(),
  message: 'A browser renders text outside <Text>, but on a phone it is an error.',
};

const firestorePath = {
  selector: [
    // A selector's regular expression cannot contain a literal slash.
    'TemplateLiteral[quasis.0.value.raw=/^[a-zA-Z]+\\x2F$/]',
    'CallExpression[callee.name=/^useLive/] Literal[value=/\\x2F/]',
    'CallExpression[callee.name=/^useLive/] TemplateLiteral',
    'CallExpression[callee.name=/^useLive/] Property[key.name="path"]',
  ].join(),
  message: 'Build Firestore paths in services/paths.ts, and queries in services/queries.ts.',
};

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
  appImportRules,
  {
    files: [`${APP}/**`],
    ignores: [...tests, `${APP}/services/**`],
    rules: { 'no-restricted-syntax': ['error', rawText, firestorePath] },
  },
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
