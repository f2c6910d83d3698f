const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const SCREENS = inSrc(['app', 'components', 'contexts', 'hooks']);
const ACTIONS = inSrc(['actions']);
const STORES = inSrc(['store']);
const RULES = inSrc([
  'analysis',
  'backup',
  'diagnostics',
  'importers',
  'passwords',
  'security',
  'sync',
  'vault',
]);

const WHOLE_SETS = [
  '@expo-google-fonts/archivo',
  '@expo-google-fonts/ibm-plex-mono',
  '@expo/vector-icons',
  'lucide-react-native',
].map((name) => ({ name, allowTypeImports: true, message: 'Import one icon or font at a time.' }));

/** Those of a browser's and Node's globals that the app may use, because the phone has them too. */
const PHONE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'Response',
  'setInterval',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];
const LACKING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }),
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
]
  .filter((name) => !PHONE_GLOBALS.includes(name))
  .map((name) => ({ name, message: 'If both phones have this, add it to PHONE_GLOBALS.' }));

const MATH_RANDOM = { object: 'Math', property: 'random' };

/** The types refuse whatever is later than ES2023. */
const LACKING_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  // Arrays have these two, but typed arrays do not.
  { property: 'toReversed' },
  { property: 'with' },
].map((rule) => ({ ...rule, message: 'A phone may lack this.' }));

const DATE_PARSE = {
  object: 'Date',
  property: 'parse',
  message: 'Hermes refuses forms that Node takes. For text from outside, use parseTime.',
};

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'test-results', '**/.expo']),
  expo,
  {
    rules: {
      // Libraries such as dayjs and axios document exactly this use of their default export.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    name: 'Source has type annotations',
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'The app',
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./bench', './dev', './server', './test'] },
            {
              target: [...SCREENS, ...ACTIONS, ...STORES, ...RULES],
              from: './src/services/device',
            },
            { target: [...ACTIONS, ...STORES, ...RULES, './src/services'], from: SCREENS },
            { target: [...STORES, ...RULES, './src/services'], from: ACTIONS },
            { target: [...RULES, './src/services'], from: STORES },
            { target: './src/services', from: RULES },
          ],
        },
      ],
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', '__DEV__', ...LACKING_GLOBALS],
      'no-restricted-imports': [
        'error',
        ...WHOLE_SETS,
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'These escape the app-switcher cover. Use Dialog or Sheet.',
        },
      ],
      'no-restricted-properties': ['error', MATH_RANDOM, DATE_PARSE, ...LACKING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ObjectExpression > Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]',
          message: 'Use start and end, which mirror in Arabic.',
        },
        {
          selector:
            'JSXAttribute Property[key.name="label"] > Literal, CallExpression[callee.name="showSnackbar"] > Literal:first-child',
          message: 'Take this text from the language files.',
        },
        {
          selector:
            'NewExpression[callee.name="Date"] > :matches(Literal[value=type(string)], TemplateLiteral)',
          message: DATE_PARSE.message,
        },
      ],
    },
  },
  {
    name: 'These parse only times whose form has been checked',
    files: [
      'src/analysis/**',
      'src/importers/formats/times.ts',
      'src/vault/{history,merge,model}/**',
    ],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', MATH_RANDOM, ...LACKING_PROPERTIES] },
  },
  {
    name: "The sandbox's pages run in a web view",
    files: ['src/sandbox/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'process'],
      'no-restricted-properties': ['error', MATH_RANDOM],
    },
  },
  {
    name: 'Rules, stores and actions are plain TypeScript',
    files: [...RULES, ...STORES, ...ACTIONS].map((folder) => `${folder.slice(2)}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    name: 'Screens hold no literal strings',
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*([Ll]abel|[Tt]itle|[Hh]int)', 'description', 'message', 'placeholder'],
          },
        },
      ],
    },
  },
]);
