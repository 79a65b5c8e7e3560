import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'dev/testing/**'];
const featureNames = readdirSync('src/features');

// Imports run one way: app → features → shared → di → domain, and functions → domain.
const importZones = [
  {target: 'domain', from: ['src', 'functions', 'dev', 'scripts']},
  {target: ['functions', 'scripts'], from: ['src', 'dev']},
  {target: ['src', 'index.js'], from: ['functions', 'dev', 'scripts']},
  {target: 'src/di', from: ['src/app', 'src/features', 'src/shared', 'src/adapters']},
  {target: 'src/shared', from: ['src/app', 'src/features', 'src/adapters']},
  {target: 'src/features', from: ['src/app', 'src/adapters']},
  {target: 'src/adapters', from: ['src/app', 'src/features']},
  {target: 'src/app', from: 'src/adapters'},
  ...featureNames.map(name => ({
    target: [
      'src/app',
      ...featureNames.filter(other => other !== name).map(other => `src/features/${other}`),
    ],
    from: `src/features/${name}`,
    except: ['index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const deviceModules = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'react-native-background-actions',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-permissions',
    'react-native-webview',
  ],
  message: 'Only src/adapters imports device modules; use useDependencies().',
};
const serverModules = {
  group: ['zod', 'libphonenumber-js', 'firebase-admin', 'firebase-functions'],
  message: 'Server libraries stay out of the phone bundle.',
};
const rawQueries = {
  name: 'firebase/firestore',
  importNames: ['where', 'orderBy'],
  message: 'Declare the query in domain/queries, so that its index is checked.',
};
const rawControls = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Button', 'Alert', 'Linking', 'Share'],
  message: 'Use the design system, which sets roles and tokens, or useDependencies().system.',
};

export default typescript.config(
  {ignores: ['build', 'android', 'ios']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {module: 'writable', require: 'readonly', __dirname: 'readonly'}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['{src,domain,functions,scripts}/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({project: 'tsconfig.json'})],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': ['error', {mode: 'jsx-text-only'}],
      'no-restricted-imports': ['error', {patterns: [deviceModules, serverModules]}],
    },
  },
  {
    files: ['src/{app,features}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [rawQueries, rawControls], patterns: [deviceModules, serverModules]},
      ],
    },
  },
  {
    files: ['{src,functions/src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'functions/src/core/firestoreAccess.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name=/^(where|orderBy)$/]',
          message: rawQueries.message,
        },
        {
          selector: 'ObjectExpression > Property[key.name=/^(where|optionalWhere|orderBy)$/]',
          message: rawQueries.message,
        },
      ],
    },
  },
);
