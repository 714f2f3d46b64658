const ESM_ONLY_PACKAGES = ['@noble', '@scure', 'uuid'];

module.exports = {
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['**/*.test.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
