const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-tcp-socket',
  'react-native-udp',
  'react-native-vision-camera*',
  'react-native-zeroconf',
];

const VIEW_DIRECTORIES = [
  './src/components',
  './src/contexts',
  './src/hooks',
  './src/navigation',
  './src/screens',
];

/** Each zone forbids files in `target` to import files in `from`. */
const IMPORT_ZONES = [
  {
    target: [
      './index.js',
      './App.tsx',
      './src',
      './protocol',
      './relay',
      './companion',
      './functions',
      './scripts',
    ],
    from: ['./dev', './tests', './benchmarks'],
    message:
      'Release code must work with dev/, tests/ and benchmarks/ deleted.',
  },
  {
    target: './protocol',
    from: ['./src', './relay', './companion', './functions'],
  },
  { target: './relay', from: ['./src', './companion', './functions'] },
  { target: './companion', from: ['./src', './functions'] },
  { target: './functions', from: ['./src', './companion'] },
  { target: './src', from: ['./companion', './functions'] },
  { target: './src/services', from: ['./src/store', ...VIEW_DIRECTORIES] },
  { target: './src/store', from: VIEW_DIRECTORIES },
  { target: './src/store/slices', from: './src/store/thunks' },
  {
    target: ['./App.tsx', './src/store', './src/utils', ...VIEW_DIRECTORIES],
    from: ['./src/services/native', './src/modules'],
    message: 'The entry point injects native services through AppServices.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'crypto',
      'DOMException',
      'structuredClone',
      'TextDecoder',
    ].map(name => ({ name, message: HERMES_MESSAGE })),
    ...['__DEV__', 'document', 'window'].map(name => ({
      name,
      message: 'Development and browser code belongs in dev/.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'AbortSignal', property: 'any' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Uint8Array', property: 'fromBase64' },
      { object: 'signal', property: 'reason' },
      { property: 'throwIfAborted' },
      { property: 'toSorted' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

const nonPhoneImports = {
  group: ['node:*', 'react-dom', 'react-native-web'],
  message: 'This module does not exist on a phone.',
};

const dateFnsBarrel = {
  name: 'date-fns',
  message: 'Import a subpath; the barrel adds 300 modules to the bundle.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'functions/lib/', 'ios/Pods/', 'vendor/'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'no-nested-ternary': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'ImportDeclaration[source.value="zod"] ImportSpecifier[imported.name="z"]',
        message: 'Use `import * as z`; the named export prevents tree shaking.',
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.js', '*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
      },
    },
    {
      files: ['App.tsx', '{src,protocol,relay}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        ...hermesRules,
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-imports': [
          'error',
          {
            paths: [dateFnsBarrel],
            patterns: [
              nonPhoneImports,
              {
                group: NATIVE_ONLY_LIBRARIES,
                message:
                  'Only src/services/native/ imports native-only libraries.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/services/native/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [nonPhoneImports] }],
      },
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] },
        ],
      },
    },
  ],
};
