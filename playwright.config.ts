import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
    const { CHROMIUM_PATH, PATH = '' } = process.env;
    const candidates = CHROMIUM_PATH
        ? [CHROMIUM_PATH]
        : CHROMIUM_NAMES.flatMap(name => PATH.split(path.delimiter).map(directory => path.join(directory, name)));
    const executablePath = candidates.find(existsSync);
    if (!executablePath) {
        const location = CHROMIUM_PATH ? `at CHROMIUM_PATH (${CHROMIUM_PATH})` : 'on PATH';
        throw new Error(`Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`);
    }
    return executablePath;
}

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

const outputDirectory = path.join(__dirname, 'build', `browser-${port}`);
const viteOptions = `--config dev/vite.config.mts --outDir "${path.join(outputDirectory, 'preview')}" --logLevel error`;

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '**/*.spec.ts',
    outputDir: path.join(outputDirectory, 'results'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: 0,
    timeout: 60_000,
    reporter: 'dot',
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'America/New_York',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
        url: baseURL,
        timeout: 180_000,
    },
});
