const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'mobile/test/**'];
const CONFIG_FILES = ['**/*.config.{js,mjs}'];

const DEV_AND_TEST_IMPORTS = {
  regex: '^(\\.\\.?/)+(.*/)?(dev|e2e|test)(/|$)|\\.test(\\.jsx?)?$|^fairlead-preview',
  message: 'Product code must not import dev or test code.',
};

const DEVICE_IMPORTS = {
  group: [
    '@react-native-community/netinfo',
    '@sentry/react-native',
    'expo-camera',
    'expo-clipboard',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-linking',
    'expo-location',
    'expo-notifications',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
  ],
  message: 'Only mobile/adapters imports device APIs. Call useAdapters() instead.',
};

// Importing these package roots bundles every font file that they contain.
const FONT_PACKAGE_ROOTS = ['@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import the single font by its path.',
}));

const PROPERTIES_MISSING_FROM_HERMES = [
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on every platform.' }));

const RAW_PRESSABLES = [
  'Pressable',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
].map((element) => ({ element, message: 'use components/Touchable, which has a pressed state.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'e2e/**/output/', 'server/']),
  expo,
  prettier,
  {
    rules: {
      // These rules parse every imported package. `import/named` already reports a missing export.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    extends: [i18next.configs['flat/recommended']],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        { paths: FONT_PACKAGE_ROOTS, patterns: [DEV_AND_TEST_IMPORTS, DEVICE_IMPORTS] },
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: 'Hermes on iOS does not implement compact notation.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A string outside Text is an error on iOS and Android.',
        },
      ],
      // `{count && <View />}` renders a bare 0, which throws on iOS and Android.
      'react/jsx-no-leaked-render': 'error',
    },
  },
  {
    files: ['mobile/**/*.jsx'],
    // The scrims of the overlays and the side menu have no pressed state.
    ignores: ['**/Touchable.jsx', '**/Scrim.jsx', '**/SideMenuLayout.jsx'],
    rules: {
      'react/forbid-elements': ['error', { forbid: RAW_PRESSABLES }],
      'react/forbid-component-props': [
        'error',
        { forbid: [{ propName: 'onPress', disallowedFor: ['Text'], message: 'Use TextButton.' }] },
      ],
    },
  },
  {
    files: ['mobile/adapters/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS] }] },
  },
  {
    files: ['admin/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: [...CONFIG_FILES, 'dev/scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
]);
