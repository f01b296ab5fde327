const esmOnly = ['flatbush', 'flatqueue', 'cheap-ruler', 'kdbush', 'suncalc', 'modern-tar', 'pbf'];
const reactNative = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@rneui',
    '@reduxjs',
    'immer',
    'react-redux',
];
const transformOnly = (packages) => `/node_modules/(?!(${packages.join('|')}))`;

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
        {
            displayName: 'components',
            preset: 'jest-expo',
            roots: ['app'],
            testMatch: ['**/*.test.tsx'],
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
        },
    ],
};
