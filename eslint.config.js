const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'src/ must build with dev/ deleted; pass stand-ins in `platform`.',
};
const NATIVE_ADAPTER_IMPORTS = {
  group: [
    '**/platform/native',
    '**/platform/native/**',
    './native',
    './native/**',
  ],
  message: 'Only index.js imports native adapters; use `usePlatform()`.',
};
const INTL_APIS_MISSING_FROM_HERMES = [
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'dev/preview/dist/',
      'ios/',
      'server/',
      '**/.expo/',
    ],
  },
  ...reactNativeConfig,
  {rules: {'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS]},
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_FROM_HERMES.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
];
