import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// What Node and Chromium have, and the Hermes of React Native 0.86 lacks.
const NOT_IN_HERMES = {
  methods: ['toSorted', 'formatRange'],
  members: {
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
  },
  globals: [
    'Atomics',
    'Buffer',
    'FinalizationRegistry',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
  ],
  message: "The phone's JavaScript engine lacks this.",
};
const { methods, members, message } = NOT_IN_HERMES;

const READS_SYSTEM_CLOCK = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].join();

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'demo-data', 'test-results']),
  js.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}'],
    extends: [expo],
    // tsc and dependency-cruiser check imports, and much faster.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/ports/**', '**/data/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: READS_SYSTEM_CLOCK,
          message:
            'A memoised render would keep this time. Use useNow(), or clock.now() outside a render.',
        },
      ],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: ['apps/server/src/core/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `${READS_SYSTEM_CLOCK}, TemplateElement[value.raw=/\\bnow\\(\\)/]`,
          message:
            'Tests cannot wind this time. Use tx.now, scope.now or clock.now().',
        },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages/contract}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...methods.map((property) => ({ property, message })),
        ...Object.entries(members).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
      ],
      'no-restricted-globals': [
        'error',
        ...NOT_IN_HERMES.globals.map((name) => ({ name, message })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-router',
          importNames: ['useLocalSearchParams'],
          message: 'It decodes twice. Use useRouteParams.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[hH]int',
              '.*[tT]itle',
              'message',
              'placeholder',
            ],
          },
        },
      ],
    },
  },
);
