const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'apps/mobile/test/**', 'e2e/**', 'integration/**'];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by path (lucide-react-native/icons/house); the barrel adds megabytes.',
};
const KIT_PRIMITIVES = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal', 'Switch', 'Text'],
    message: 'Use the component that ui/README.md names for this job.',
  },
  { name: 'react-native-modal', message: 'Use BottomSheet from @/ui/overlays/BottomSheet.' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

const RAW_STYLE_VALUES = [
  { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a color from @/lib/theme.' },
  {
    selector:
      'Property[key.name=/^(fontSize|lineHeight|gap|(padding|margin).*|border.*Radius)$/] > Literal[raw=/^[1-9]/]',
    message: 'Use a size from @/lib/theme.',
  },
];

function restrictImports(files, forbiddenDirectories, forbiddenPackages = []) {
  const patterns = forbiddenDirectories.map((directory) => ({
    regex: `^(@/|(\\.\\.?/)+)${directory}/`,
    message: `Imports run app → features → ui → lib, and product code never imports dev/. Found ${directory}/.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL, ...forbiddenPackages], patterns }] },
  };
}

module.exports = defineConfig(
  { ignores: ['apps/api', '**/dist', '**/.expo', '**/generated', 'apps/mobile/{ios,android}', 'test-results'] },
  expoConfig,
  {
    // TypeScript resolves imports; these rules would parse every imported package again.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['apps/mobile/{features,ui}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RAW_STYLE_VALUES] },
  },
  restrictImports(['apps/mobile/index.tsx', 'apps/mobile/app/**'], ['dev']),
  restrictImports(['apps/mobile/features/**'], ['dev', 'app'], KIT_PRIMITIVES),
  restrictImports(['apps/mobile/ui/**'], ['dev', 'app', 'features', 'lib/(api|store|sync|ai|search)']),
  restrictImports(['apps/mobile/lib/**'], ['dev', 'app', 'features', 'ui']),
);
