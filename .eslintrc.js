const PHONE_ONLY_LIBRARIES = [
    '@dr.pogodin/react-native-fs',
    '@kingstinct/react-native-healthkit',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-health-connect',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nfc-manager',
    'react-native-share',
    'react-native-sound',
];

// Metro does not tree-shake, so these are imported per function and per icon.
const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({ name, allowTypeImports: true }));

const restrictLibraries = patterns => ({
    '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
});

/** Lets `src/<layer>` import only from itself and from `allowedLayers`. */
const restrictLayer = (layer, allowedLayers) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map(name => `./${name}`),
});

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['import'],
    ignorePatterns: ['/android/', '/ios/', '/build/', '!.*.js'],
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: {
        'no-console': 'error',
        curly: 'error',
        'import/no-restricted-paths': [
            'error',
            {
                zones: [
                    { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test', './tools'] },
                    { target: ['./src/!(native)/**', './App.tsx', './dev'], from: './src/native' },
                    { target: './src/{components,context,hooks}/**', from: './src/screens' },
                    restrictLayer('utils', []),
                    restrictLayer('domain', ['utils']),
                    restrictLayer('device', ['domain']),
                    restrictLayer('store', ['domain', 'device', 'constants', 'utils']),
                    restrictLayer('native', ['domain', 'device', 'constants', 'utils', 'assets', 'theme']),
                ],
            },
        ],
    },
    overrides: [
        { files: ['*.mts'], parser: '@typescript-eslint/parser' },
        {
            files: ['*.ts', '*.tsx'],
            rules: {
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            },
        },
        {
            files: ['*.ts', '*.tsx'],
            excludedFiles: ['test/**'],
            rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
        },
        { files: ['src/**/*.{ts,tsx}', 'App.tsx'], rules: restrictLibraries(PHONE_ONLY_LIBRARIES) },
        { files: ['src/native/**/*.{ts,tsx}'], rules: restrictLibraries([]) },
        {
            files: ['src/domain/**/*.ts'],
            rules: restrictLibraries([...PHONE_ONLY_LIBRARIES, 'react', 'react-*', '@react*', '@reduxjs/*']),
        },
    ],
};
