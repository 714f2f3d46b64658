const ESM_ONLY_PACKAGES = ['@noble', '@scure', 'uuid'];

module.exports = {
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.ts'],
    testTimeout: 120000,
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
