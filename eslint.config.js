const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'data', 'coverage', 'test-results', '.expo']),
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    // A promise that nobody awaits is a failed save that nobody sees. Tests are outside tsconfig.json and have no types.
    files: ['*.{ts,tsx}', '{src,server,scripts,plugins}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.check.ts', '**/testing/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
]);
