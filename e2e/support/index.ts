import { test as base, expect } from '@playwright/test';
import { openApp } from './app';
import { serve } from './host';

export * from './app';
export { expect };

/** Playwright's `test`, whose `page` is the app, freshly installed and open on Home. */
export const test = base.extend({
    site: [
        async ({}, provide) => {
            const site = await serve();
            await provide(site);
            site.close();
        },
        { scope: 'worker' },
    ],

    baseURL: ({ site }, provide) => provide(site.url),

    /** Fails the test on any uncaught error, and on any request beyond the app's own files. */
    context: async ({ context, baseURL }, provide) => {
        const faults = [];
        context.on('weberror', (event) =>
            faults.push(event.error().stack ?? event.error().message),
        );
        context.on('request', (request) => {
            const url = request.url();
            if (!url.startsWith(baseURL) && !/^(blob|data):/.test(url))
                faults.push(`Requested ${url}`);
        });
        await provide(context);
        expect(faults).toEqual([]);
    },

    page: async ({ page }, provide) => {
        await openApp(page);
        await provide(page);
    },
});
