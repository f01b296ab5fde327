const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

/** A layer may import only those after it. */
const layers = ['components', 'providers', 'store', 'services', 'storage', 'interfaces'];
const inApp = (folders) => folders.map((folder) => `./app/src/${folder}`);
const zones = [
    ...layers.slice(1).map((layer, index) => ({
        target: inApp([layer]),
        from: inApp(layers.slice(0, index + 1)),
        message: `Imports run one way: ${layers.join(' → ')}.`,
    })),
    {
        target: inApp(['theme', 'locales', 'routes.ts']),
        from: inApp(layers),
        message: 'The theme, the locales and the route types are leaves.',
    },
    {
        target: inApp(['device']),
        from: inApp(layers.slice(0, -1)),
        message: 'An adapter knows only the interface that it implements.',
    },
    {
        target: [...inApp([...layers, 'theme', 'locales', 'routes.ts']), './app/App.tsx'],
        from: inApp(['device']),
        message: 'Only an entry point imports the adapters.',
    },
    { target: './app', from: ['./dev', './catalog', './api', './test'] },
    { target: './core', from: ['./app', './dev', './catalog', './api', './test'] },
    { target: ['./api', './catalog'], from: ['./app', './dev', './test'] },
];

const platformPackages = {
    regex: '^(react$|react-|@react-|expo$|expo-|@expo|@rneui|@maplibre/maplibre-react-native)',
    allowTypeImports: true,
    message: 'This code also runs in Node and in background tasks.',
};

const MISSING_IN_HERMES = 'Chromium and Node have this, but Hermes and React Native do not.';
const ITERATOR_HELPERS = /^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/;
const hermesRules = {
    'no-restricted-globals': [
        'error',
        ...[
            'Blob',
            'Buffer',
            'CompressionStream',
            'crypto',
            'DecompressionStream',
            'document',
            'DOMParser',
            'FinalizationRegistry',
            'Iterator',
            'localStorage',
            'MessageChannel',
            'navigator',
            'SharedArrayBuffer',
            'WebAssembly',
            'window',
            'Worker',
        ].map((name) => ({ name, message: MISSING_IN_HERMES })),
    ],
    'no-restricted-properties': [
        'error',
        ...[
            { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
            { object: 'signal', property: 'reason' },
            ...['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'].map((property) => ({
                property,
            })),
        ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
    ],
    'no-restricted-syntax': [
        'error',
        {
            selector:
                'NewExpression[callee.name="TextDecoder"][arguments.0][arguments.0.value!="utf-8"]',
            message: "Expo's TextDecoder supports only UTF-8.",
        },
        {
            selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object:matches([callee.property.name="matchAll"], [callee.property.name=/^(entries|keys|values)$/][arguments.length=0])`,
            message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no v flag.' },
    ],
};

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/*.generated.*', 'app/{ios,android}', 'dev/public']),
    expo,
    prettier,
    {
        settings: {
            'import/ignore': ['node_modules'],
            'import/resolver': { typescript: { project: './tsconfig.json' } },
        },
        rules: {
            // tsc checks these, and much faster.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        },
    },
    {
        files: [
            'core/**',
            'app/src/{services,storage,interfaces,locales}/**',
            'dev/standins/**',
        ].map((folder) => `${folder}/*.ts`),
        ignores: tests,
        rules: { 'no-restricted-imports': ['error', { patterns: [platformPackages] }] },
    },
    {
        files: ['{app,core}/**/*.{ts,tsx}'],
        // The timelapse encoder runs in a web view.
        ignores: [...tests, 'app/src/device/media/timelapse/{drawFrames,encodeMp4}.ts'],
        rules: hermesRules,
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    { files: tests, languageOptions: { globals: globals.jest } },
]);
