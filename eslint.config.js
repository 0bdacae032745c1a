const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**', 'contracts/**', 'pipeline/**', 'server/**'];
const INTERFACE_DIRECTORIES = ['app', 'src/components', 'src/hooks', 'src/context', 'src/svgs'];

/** Each `target` may not import from its `from` directories. */
const IMPORT_ZONES = [
  {
    target: ['index.ts', 'app', 'src', 'contracts', 'pipeline', 'server'],
    from: ['dev', 'test', 'e2e', 'bench'],
  },
  { target: ['app', 'src'], from: ['pipeline', 'server'] },
  { target: [...INTERFACE_DIRECTORIES, 'src/lib'], from: ['src/services/native'] },
  { target: ['src/components'], from: ['app'] },
  { target: ['src/hooks'], from: ['app', 'src/components'] },
  { target: ['src/lib', 'src/services', 'pipeline'], from: INTERFACE_DIRECTORIES },
  { target: ['pipeline'], from: ['server'] },
  { target: ['server'], from: ['app', 'src', 'pipeline'] },
  { target: ['contracts'], from: ['app', 'src', 'pipeline', 'server'] },
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'corpus',
    'screenshots',
    '**/.expo',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    // The type checker reports these faults, and the rules parse every imported package.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only behaviour belongs in a dev/preview stand-in.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**', 'contracts/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|@tanstack/react)($|[-/])',
              message: 'This layer runs on Node. Take a service as a parameter.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
