import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import jest from 'eslint-plugin-jest'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { configs as typescript } from 'typescript-eslint'
import { hermes } from './hermes.js'
import { layers } from './layers.js'

const JEST_TESTS = [
  'apps/mobile/__tests__/**',
  '{apps,packages}/*/test/**',
  'test/sync/**',
]
const TESTS = [...JEST_TESTS, 'test/**']

const rulesOf = (configs) =>
  Object.assign({}, ...configs.map(({ rules }) => rules))

export function workspaceConfig(root) {
  return defineConfig(
    globalIgnores([
      '**/dist/',
      '**/.expo/',
      '**/test-results/',
      '**/*-env.d.ts',
      'apps/mobile/{ios,android}/',
    ]),
    js.configs.recommended,
    expo,
    {
      settings: {
        'import/resolver': {
          typescript: { project: `${root}/apps/mobile/tsconfig.json` },
        },
      },
      // TypeScript checks these, and much sooner.
      rules: {
        'import/namespace': 'off',
        'import/default': 'off',
        'import/no-named-as-default': 'off',
        'import/no-named-as-default-member': 'off',
      },
    },
    {
      files: ['**/*.{js,mjs,cjs}'],
      languageOptions: { globals: globals.node },
    },
    { files: ['**/*.{ts,tsx}'], rules: rulesOf(typescript.recommended) },
    {
      files: ['**/*.{ts,tsx}'],
      ignores: [...TESTS, '**/drizzle.config.ts'],
      languageOptions: {
        parserOptions: { projectService: true, tsconfigRootDir: root },
      },
      rules: {
        ...rulesOf(typescript.recommendedTypeChecked),
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-misused-promises': [
          'error',
          { checksVoidReturn: { attributes: false } },
        ],
        // An adapter is async so that a synchronous failure reaches its caller as a rejection.
        '@typescript-eslint/require-await': 'off',
      },
    },
    {
      files: ['**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['apps/api/**', 'dev/serve/**', ...TESTS],
      // These guard Metro's inlining of settings, which Node does not need.
      rules: {
        'expo/no-env-var-destructuring': 'off',
        'expo/no-dynamic-env-var': 'off',
      },
    },
    layers(root, TESTS),
    hermes(TESTS),
    {
      files: JEST_TESTS,
      plugins: { jest },
      languageOptions: { globals: globals.jest },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', '**.expect', 'fc.assert'] },
        ],
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
        'jest/no-identical-title': 'error',
        'jest/valid-expect': 'error',
      },
    },
  )
}
