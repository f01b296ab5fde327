module.exports = {
    preset: 'ts-jest',
    testMatch: ['**/*.spec.ts'],
    roots: ['src', 'test'],
    testTimeout: 30_000,
};
