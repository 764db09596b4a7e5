const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The top-level directories that each product directory may import. */
const ALLOWED_IMPORTS = {
  core: [],
  theme: [],
  assets: [],
  config: ['core', 'theme'],
  platform: ['core', 'assets'],
  state: ['core', 'platform'],
  ui: ['core', 'theme', 'assets', 'platform', 'state'],
  app: ['ui', 'theme'],
  widget: ['core', 'theme', 'assets', 'platform', 'state'],
  bootstrap: ['core', 'theme', 'assets', 'platform', 'state', 'ui', 'app', 'widget'],
  server: ['core'],
};
const PRODUCT_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];
const ALL_DIRECTORIES = [...PRODUCT_DIRECTORIES, ...TOOLING_DIRECTORIES];

function listOtherDirectories(directories) {
  return ALL_DIRECTORIES.filter((directory) => !directories.includes(directory));
}

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
    target,
    from: listOtherDirectories([target, ...allowedDirectories]),
  })),
  { target: 'index.ts', from: ['config', 'server', ...TOOLING_DIRECTORIES] },
  { target: 'app.config.ts', from: listOtherDirectories(['config', 'core', 'theme']) },
  { target: 'dev', from: 'scripts' },
  {
    target: ['state', 'ui', 'widget', 'bootstrap', 'platform/*.{ts,tsx}'],
    from: 'platform/adapters',
    message: 'Only an entry point imports an adapter. Use PlatformServices.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/build', '**/.expo', 'ios', 'android', 'dev/preview/public']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-extraneous-dependencies': ['error', { packageDir: __dirname }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // tsc checks the same, and these rules parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // The server is installed without the app's packages.
    files: ['server/**', 'core/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { packageDir: `${__dirname}/server` }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', ...PRODUCT_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from a dev entry point.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'The barrel adds 5 MB. Import one icon.',
        },
        {
          name: '@expo-google-fonts/figtree',
          message: 'The barrel bundles every weight. Import one weight.',
        },
        { name: 'styled-components', message: 'Import styled-components/native.' },
      ],
    },
  },
]);
