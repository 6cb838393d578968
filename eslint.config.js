const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')

const OUTSIDE_APP = {
  regex: '(^|/)(dev|server)/',
  message: 'The app imports neither dev/ nor server/.',
}
const FEATURE_INTERNALS = {
  regex: '^@/features/[^/]+/',
  message: 'Import a feature through its index.ts.',
}
const BARRELS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by its own path.',
}))

/** Imports point one way: each layer lists the layers above it, which it must not import. */
const FORBIDDEN_LAYERS = {
  features: 'app|shell',
  components: 'app|shell|features|session|sync|database',
  session: 'app|shell|features|components',
  sync: 'app|shell|features|components|session',
  '{database,api,platform,theme,i18n}': 'app|shell|features|components|session|sync',
  lib: '(?!lib)\\w+',
}

// These work in the browser preview and in Jest, and fail or are absent on a phone.
const HERMES_GAPS = [
  'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|throwIfAborted|formatRange|formatToParts)$/]',
  'MemberExpression[object.name=/^(Map|Object)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name="crypto"][property.name!="getRandomValues"]',
].map((selector) => ({ selector, message: 'Hermes lacks this on at least one platform.' }))
const BROWSER_GLOBALS = ['document', 'window', 'navigator', 'location', 'localStorage', 'Buffer']

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: BARRELS, patterns: [OUTSIDE_APP, FEATURE_INTERNALS, ...patterns] },
    ],
  }
}

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'ios',
      'android',
      'test-results',
      '**/*.generated.ts',
    ],
  },
  expo,
  {
    rules: {
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: ['@test/**', '@domain/**', '@/**'].map((pattern) => ({
            pattern,
            group: 'internal',
            position: 'before',
          })),
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,domain,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**'], ignores: ['**/*.test.*'], rules: restrictImports() },
  Object.entries(FORBIDDEN_LAYERS).map(([layer, forbidden]) => ({
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: restrictImports({
      regex: `^@/(${forbidden})(/|$)`,
      message: 'Imports point down the layers.',
    }),
  })),
  {
    files: ['domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS] },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/palette.ts', '**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': [
        'error',
        ...HERMES_GAPS,
        {
          selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
          message: 'A phone renders a string only inside Text.',
        },
        {
          selector:
            "JSXOpeningElement[name.name='FlashList']:not(:has(JSXAttribute[name.name='maintainVisibleContentPosition']))",
          message: 'Set maintainVisibleContentPosition: its default hides a new first row.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour from the theme.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Inject a stand-in from dev/.',
        },
      ],
    },
  },
)
