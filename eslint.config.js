const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

const APP_RESOURCES = ['lib', 'theme', 'locales', 'assets'];

/** The top-level directories that each source directory may import from, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'contexts', 'services', ...APP_RESOURCES],
  components: ['hooks', 'contexts', 'services', ...APP_RESOURCES],
  hooks: ['contexts', 'services', ...APP_RESOURCES],
  contexts: ['services', ...APP_RESOURCES],
  widgets: ['services', ...APP_RESOURCES],
  services: APP_RESOURCES,
  theme: ['lib'],
  locales: ['lib'],
  plugins: ['lib'],
  scripts: ['server', 'content', 'lib', 'theme'],
  server: ['content', 'lib'],
  content: ['lib'],
  lib: [],
};

const PARENT_IMPORT = { regex: '^\\.\\./', message: 'Import through the @/ alias.' };
const IMPURE_IMPORT = {
  regex: '^(node:|react|expo|@react|@expo)',
  message: 'lib/ holds pure rules: no React and no I/O.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => {
  const importable = [directory, ...allowedDirectories];
  return restrictImports(
    [`${directory}/**`],
    [
      PARENT_IMPORT,
      {
        regex: `^@/(?!(${importable.join('|')})(/|$))`,
        message: `${directory}/ may import only from: ${importable.join(', ')}.`,
      },
      ...(directory === 'lib' ? [IMPURE_IMPORT] : []),
    ]
  );
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'services/api/generated']),
  expoConfig,
  {
    // TypeScript checks these, and each one makes ESLint parse node_modules.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Playwright requires a destructuring pattern, even for a fixture with no dependencies.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  layerRules,
  restrictImports(
    ['index.ts', 'app.config.ts'],
    [{ regex: '^(@|\\.)/dev/', message: 'The phone entry must not import dev/.' }]
  ),
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'formatDate'] },
          'jsx-attributes': {
            include: ['.*[lL]abel', 'accessibilityHint', 'placeholder', 'title', 'message'],
          },
        },
      ],
    },
  },
]);
