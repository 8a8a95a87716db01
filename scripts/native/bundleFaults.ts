import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Linter } from 'eslint';
import ts from 'typescript';

const NOT_FOR_RELEASE = /testHooks|benchHooks|standInStore|\.web\.tsx?$/;

// Beyond the language's own, these are what React Native and Expo provide on a phone.
const PHONE_GLOBALS = `
    __DEV__ AbortController AbortSignal atob btoa cancelAnimationFrame cancelIdleCallback
    clearInterval clearTimeout console fetch performance queueMicrotask requestAnimationFrame
    requestIdleCallback require setInterval setTimeout structuredClone TextDecoder TextEncoder URL`;

const HERMES: Linter.Config = {
    linterOptions: { noInlineConfig: true },
    languageOptions: {
        globals: Object.fromEntries(
            PHONE_GLOBALS.trim()
                .split(/\s+/)
                .map((name) => [name, 'readonly']),
        ),
    },
    rules: {
        'no-undef': 'error',
        'no-restricted-globals': ['error', 'Atomics', 'SharedArrayBuffer'],
        'no-restricted-syntax': [
            'error',
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        ],
    },
};

/** What a source file uses that Hermes lacks. */
function missingGlobals(file: string): string[] {
    const source = readFileSync(file, 'utf8');
    // The bundle holds only a stub of such a file; its code runs in a web view.
    if (/^'use dom';/m.test(source)) return [];
    const { outputText } = ts.transpileModule(source, {
        fileName: file,
        compilerOptions: {
            target: ts.ScriptTarget.ESNext,
            jsx: ts.JsxEmit.ReactJSX,
            removeComments: true,
        },
    });
    return [
        ...new Set(
            new Linter().verify(outputText, HERMES).map(({ message }) => `${file}: ${message}`),
        ),
    ];
}

/** Checks the app's own files in a release bundle, as its source map lists them. */
export function bundleFaults(output: string, platform: string): string[] {
    const readJson = (path: string) => JSON.parse(readFileSync(join(output, path), 'utf8'));
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const files: string[] = readJson(`${bundle}.map`)
        .sources.map((source: string) => source.replace(/^\//, ''))
        .filter((source: string) => /^(src\/.*|App|index)\.tsx?$/.test(source));

    return [
        ...(files.includes('App.tsx') ? [] : ['the source map does not list the app']),
        ...files.filter((file) => NOT_FOR_RELEASE.test(file)).map((file) => `${file} is included`),
        ...files.flatMap(missingGlobals),
    ].map((fault) => `${platform} bundle: ${fault}`);
}
