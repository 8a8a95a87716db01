// Where the fonts that the app names lie on this disk. Only Metro can `require` them.
import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

/** The font files that a module of src/services requires, as [name, path] pairs. */
export function fontsRequiredBy(module) {
    const source = readFileSync(require.resolve(`../../src/services/${module}`), 'utf8');
    const required = source.matchAll(/([\w-]+)'?: require\('(.+)'\)/g);
    return Array.from(required, ([, name, file]) => [name, require.resolve(file)]);
}

export const FONT_URLS = Object.fromEntries(
    ['pdf/fontFiles.ts', 'fonts/scriptFiles.ts']
        .flatMap(fontsRequiredBy)
        .map(([font, path]) => [font, pathToFileURL(path).href]),
);
