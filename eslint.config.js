import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/__tests__/**', 'e2e/**']
const PLATFORM_MODULES = '^(node:|react-dom|react-native|@react-native|@react-navigation/|react-router|expo|@mui/)'
const SHARED_WORKSPACES = ['domain', 'lang', 'contract', 'app-core']

/** The workspaces that each directory's source may import. */
const ALLOWED_WORKSPACES = {
  'packages/domain': [],
  'packages/lang': [],
  'packages/contract': ['domain', 'lang'],
  'packages/app-core': ['domain', 'lang', 'contract'],
  backend: ['domain', 'lang', 'contract'],
  frontend: SHARED_WORKSPACES,
  mobile: SHARED_WORKSPACES,
  dev: [...SHARED_WORKSPACES, 'backend', 'frontend', 'mobile', 'dev'],
}

const createImportRules = ([directory, workspaces]) => {
  const patterns = [
    {
      regex: `^@rentlark/(?!(${workspaces.join('|')})(/|$))`,
      message: `${directory} may import only these workspaces: ${workspaces.join(', ') || 'none'}.`,
    },
    {
      regex: '^(\\.\\./)+(packages|(domain|lang|contract|app-core)/src|backend|frontend|mobile|dev|e2e)/',
      message: 'Import another workspace by its package name.',
    },
  ]
  if (directory.startsWith('packages/')) {
    patterns.push({ regex: PLATFORM_MODULES, message: 'Shared packages must not import platform modules.' })
  }
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/playwright-report/', '**/coverage/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'object-shorthand': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['^(jest-)?expo/'] }] } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/src/**', 'mobile/src/**', 'packages/app-core/src/**', 'dev/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  Object.entries(ALLOWED_WORKSPACES).map(createImportRules),
)
