const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const lucideRoot = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/<name>; the root adds 2.7 MB.',
  allowTypeImports: true,
};
const developmentModules = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'Production code imports no development or test module.',
};

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '.data/',
      '**/.expo/',
      '**/dist/',
      'src/api/generated/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      // tsc checks these.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [lucideRoot], patterns: [developmentModules] },
      ],
    },
  },
  {
    // These run in Node, where the bundler's limits on process.env do not apply.
    files: ['*.js', '*.config.ts', 'dev/*.js', 'dev/scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);
