import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, WINDOW } from './e2e/support/host';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: WINDOW,
        // Sheets then appear at once, so that no click waits for one to settle.
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});
