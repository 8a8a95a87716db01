// Where the fonts that the app names lie on this disk. Only Metro can `require` them.
import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

const source = readFileSync(require.resolve('../../src/services/pdf/fontFiles.ts'), 'utf8');

export const FONT_URLS = Object.fromEntries(
    Array.from(source.matchAll(/([\w-]+)'?: require\('(.+)'\)/g), ([, font, file]) => [
        font,
        pathToFileURL(require.resolve(file)).href,
    ]),
);
