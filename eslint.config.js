import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**', '@kievit/dev-*'];
const APPS = ['**/apps/**', '@kievit/server', '@kievit/mobile'];

const forbidImports = (group, paths = []) => ({
  'no-restricted-imports': [
    'error',
    {
      paths,
      patterns: [{ group, message: 'Imports point one way: dev, test and bench → apps → packages.' }],
    },
  ],
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '.cache/', 'content/', '**/expo-env.d.ts']),
  js.configs.recommended,
  { rules: { 'max-lines': ['error', 300], eqeqeq: 'error' } },
  { files: ['{apps,dev}/*/*.config.js'], languageOptions: { sourceType: 'commonjs' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // NestJS and TypeORM declare option objects and injection tokens as classes.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  // The root tsconfig.json covers source code only, so these files have no type information.
  { files: ['*.config.ts'], extends: [tseslint.configs.disableTypeChecked] },
  {
    files: ['{apps/mobile,dev/browser,dev/phone}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { files: ['{packages/*,apps/server}/src/**'], rules: forbidImports([...TOOLING, ...APPS]) },
  {
    files: ['apps/mobile/{src/**,index.tsx}'],
    rules: {
      ...forbidImports([...TOOLING, ...APPS]),
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
