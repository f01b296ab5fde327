const esmOnly = ['flatbush', 'flatqueue', 'cheap-ruler', 'kdbush', 'suncalc', 'modern-tar', 'pbf'];
const reactNative = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@rneui',
    '@maplibre/maplibre-react-native',
    '@reduxjs',
    'immer',
    'react-redux',
];
const transformOnly = (packages) => `/node_modules/(?!(${packages.join('|')}))`;

const createNativeProject = (platform, testMatch) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // The per-platform presets expect a Babel config file, which this project does not need.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                presets: ['babel-preset-expo'],
                plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
                caller: { name: 'metro', bundler: 'jest', platform },
            },
        ],
    },
    roots: ['app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './dev/testing/jestSetup.js'],
    transformIgnorePatterns: [
        transformOnly([...reactNative, ...esmOnly]),
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            roots: ['app', 'catalog', 'core', 'dev'],
            testMatch: ['**/*.test.ts'],
            transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
            transformIgnorePatterns: [transformOnly(esmOnly)],
        },
        createNativeProject('ios', ['**/*.test.tsx']),
        createNativeProject('android', ['**/app/*.test.tsx', '**/device/**/*.test.tsx']),
    ],
};
