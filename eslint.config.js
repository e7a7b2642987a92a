const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const linguiPlugin = require('eslint-plugin-lingui');
const { hermesGlobals, hermesProperties, hermesSyntax } = require('./eslint/hermesRestrictions');
const {
  unlocalizedStringOptions,
  unlocalizedTemplateSyntax,
} = require('./eslint/unlocalizedStrings');

// A layer may import only the layers listed after it.
const LAYERS = ['app', 'screens', 'components', 'context', 'presentation', 'services', 'domain'];
const SHIPPED_PATHS = ['./src', './modules', './App.tsx', './index.ts'];
const SHIPPED_FILES = ['{src,modules}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const droppedErrorSyntax = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'CallExpression[callee.property.name="then"] > :function:nth-child(2)[params.length=0]',
].map((selector) => ({ selector, message: 'Pass the error to reportError, or rethrow it.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', 'test-results', '**/.expo', 'src/locales'] },
  expoConfig,
  {
    rules: {
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native', '@expo-google-fonts/figtree'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles the whole barrel.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: SHIPPED_PATHS, from: ['./dev', './test'] },
            { target: './src', from: './modules' },
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': [
        'error',
        ...hermesSyntax,
        ...droppedErrorSyntax,
        unlocalizedTemplateSyntax,
      ],
    },
  },
  {
    files: ['src/{app,screens,components,context,presentation}/**/*.{ts,tsx}'],
    // Publications are cited in their own language, and the other two hold CSS and font metrics.
    ignores: [...TEST_FILES, '**/citations.ts', '**/reportStyles.ts', '**/textFit.ts'],
    plugins: { lingui: linguiPlugin },
    rules: { 'lingui/no-unlocalized-strings': ['error', unlocalizedStringOptions] },
  },
]);
