import path from 'node:path';
import testConfig from '../playwright.config';

// Runs the tools that drive the preview, with the browser and server of the tests.
export default {
    ...testConfig,
    testDir: '.',
    testMatch: ['screens.bench.ts', 'takeScreenshots.ts'],
    timeout: 0,
    webServer: { ...testConfig.webServer, cwd: path.join(__dirname, '..') },
};
