import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Product code must not import dev/.' };
const MODULE_IMPORTS = { group: ['**/modules/**'], message: 'core/ and gateways/ must not import modules/.' };

export default defineConfig(
  { ignores: ['dist', '.data'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'scripts/**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/core/**', 'src/gateways/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, MODULE_IMPORTS] }] },
  },
);
