import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', '**/*.test.{ts,tsx}'];
const DEVICE_FILES = ['App.tsx', '{src,packages}/**/*.{ts,tsx}'];
const RELEASE_FILES = [...DEVICE_FILES, 'server/src/**/*.ts'];
const MISSING_ON_HERMES = 'Hermes lacks it or implements it incompletely.';

/** Returns zones that expose each feature in featuresDirectory through its index.ts only. */
function createFeatureZones(featuresDirectory, otherImporters) {
  const features = readdirSync(featuresDirectory);
  return features.map(feature => ({
    target: [
      ...otherImporters,
      ...features
        .filter(other => other !== feature)
        .map(other => `${featuresDirectory}/${other}`),
    ],
    from: `${featuresDirectory}/${feature}`,
    except: ['./index.ts'],
    message: `Import ${feature} through its index.ts.`,
  }));
}

const IMPORT_ZONES = [
  { target: './src/features', from: './src/app' },
  { target: './src/shared', from: ['./src/app', './src/features'] },
  { target: './packages', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: '.', from: ['./dev', './test', './bench', './scripts'] },
  ...createFeatureZones('./src/features', ['./src/app']),
  ...createFeatureZones('./server/src/features', ['./server/src/*.ts']),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'screenshots', '**/dist']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['index.js', ...RELEASE_FILES],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/naming-convention': [
        'error',
        {
          selector: 'typeLike',
          format: ['PascalCase'],
          custom: { regex: '^I[A-Z]', match: false },
        },
        {
          selector: 'variable',
          modifiers: ['destructured'],
          types: ['boolean'],
          format: null,
        },
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'can', 'should'],
        },
      ],
    },
  },
  {
    files: DEVICE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'TextDecoder',
          'URL',
          'URLSearchParams',
          'crypto',
          'document',
          'localStorage',
          'navigator',
          'structuredClone',
          'window',
        ].map(name => ({ name, message: MISSING_ON_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'AbortSignal', property: 'any' },
          { object: 'AbortSignal', property: 'timeout' },
          {
            object: 'Intl',
            allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { property: 'formatToParts' },
          { property: 'toSorted' },
          { property: 'toWellFormed' },
        ].map(restriction => ({ ...restriction, message: MISSING_ON_HERMES })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The barrel adds 1.9 MB. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'moment-timezone',
              message: 'Its zone data belongs on the server.',
            },
          ],
          patterns: ['node:*'],
        },
      ],
    },
  },
);
