import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** Libraries ship their browser builds as `.web.*` files. */
const extensions = [...SOURCE_EXTENSIONS.map(extension => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'];

/** Runs the Babel plugin that Metro runs through babel.config.js, on the files that can hold a worklet. */
const workletsPlugin: Plugin = {
    name: 'worklets',
    transform: {
        filter: {
            id: { include: /\.tsx?$/, exclude: /node_modules/ },
            code: /react-native-(reanimated|worklets|gesture-handler)/,
        },
        async handler(source, filename) {
            const plugins = ['react-native-worklets/plugin'];
            const result = await transformAsync(source, { filename, plugins, configFile: false, sourceMaps: true });
            return result?.code ? { code: result.code, map: result.map } : null;
        },
    },
};

export default defineConfig(({ mode }) => ({
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [workletsPlugin],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    oxc: { jsx: { runtime: 'automatic' } },
    build: { outDir: '../build/preview', emptyOutDir: true, reportCompressedSize: false, chunkSizeWarningLimit: 4096 },
}));
