const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const inSource = (...folders) => folders.map((folder) => `./src/${folder}`);
const features = readdirSync(`${__dirname}/src/features`);

const IMPORTS_POINT_DOWN = [
    { target: inSource('features'), from: inSource('navigation') },
    { target: inSource('components', 'services'), from: inSource('navigation', 'features') },
    { target: inSource('services'), from: inSource('components') },
    {
        target: inSource('page', 'theme', 'i18n'),
        from: inSource('navigation', 'features', 'components', 'services'),
    },
    { target: inSource('theme'), from: inSource('page') },
].map((zone) => ({ ...zone, message: 'Imports point down: see docs/architecture.md.' }));

const FEATURES_MEET_AT_THEIR_INDEX = features.map((feature) => ({
    target: inSource(
        'navigation',
        ...features.filter((other) => other !== feature).map((other) => `features/${other}`),
    ),
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Reach a feature through its index.ts.',
}));

const WHOLE_PACKAGES = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath, or the whole package is bundled.',
}));

module.exports = defineConfig([
    globalIgnores(['dist*/', 'android/', 'ios/', '.expo/', 'test-results/']),
    expo,
    {
        settings: { 'import/resolver': { typescript: true } },
        // The type checker covers these, at a fraction of the time.
        rules: {
            'import/namespace': 'off',
            'import/no-unresolved': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/default': 'off',
        },
    },
    {
        files: ['*.js', 'plugins/**'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['App.tsx', 'src/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                { zones: [...IMPORTS_POINT_DOWN, ...FEATURES_MEET_AT_THEIR_INDEX] },
            ],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'no-restricted-imports': ['error', { paths: WHOLE_PACKAGES }],
            'no-restricted-properties': [
                'error',
                { object: 'Platform', message: 'Platforms differ only in name.web.ts twins.' },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/page/**/*.ts'],
        ignores: ['**/*.test.*'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: ['react', 'react-native'].map((name) => ({
                        name,
                        message: 'The page engine has no React.',
                    })),
                },
            ],
        },
    },
    {
        // Assets, Jest's factories and the web's late start all need `require`.
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
