/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { version } from 'react-native-gesture-handler/package.json';
import { Hand, line, PEN } from './hand';
import { android, ios } from './phonePayloads';

// Named after the installed version, so an upgrade fails here until the patch has been redone.
const patch = readFileSync(`patches/react-native-gesture-handler+${version}.patch`, 'utf8');

const files = patch
    .split(/^diff --git /m)
    .slice(1)
    .map((diff) => ({
        path: diff.match(/^\+\+\+ b\/(.+)$/m)[1],
        added: diff.match(/^\+(?!\+).*$/gm).join('\n'),
        hunks: diff
            .split(/^@@.*\n/m)
            .slice(1)
            .map((hunk) => hunk.replace(/^-.*\n/gm, '').replace(/^[ +]/gm, '')),
    }));

function fieldsAddedTo(fileName, pattern) {
    const { added } = files.find(({ path }) => path.endsWith(fileName));
    return [...added.matchAll(pattern)].map((match) => match[1]).sort();
}

const KOTLIN_FIELD = /put\w+\("(\w+)"/g;
const androidTouch = fieldsAddedTo('/GestureHandler.kt', KOTLIN_FIELD);
const androidHover = fieldsAddedTo('EventDataBuilder.kt', KOTLIN_FIELD);
const iosTouch = fieldsAddedTo('PointerTracker.m', /@"(\w+)"/g);

test('every hunk is in the installed library', () => {
    for (const { path, hunks } of files) {
        for (const hunk of hunks) expect(readFileSync(path, 'utf8')).toContain(hunk);
    }
});

test('every patched file parses', () => {
    const paths = files.map(({ path }) => path);
    const output = execFileSync('node', ['test/stylus/parseNative.mjs', ...paths]);
    expect(JSON.parse(output.toString())).toEqual(paths.map((path) => ({ path, parses: true })));
});

test('the patch sends exactly the fields that TypeScript declares', () => {
    const source = readFileSync('src/page/input/phoneSamples.ts', 'utf8');
    const declaration = source.match(/interface PatchedFields \{[^}]+\}/)[0];
    const declared = [...declaration.matchAll(/readonly (\w+)\?/g)].map((match) => match[1]);

    expect(new Set([...androidTouch, ...androidHover, ...iosTouch])).toEqual(new Set(declared));
});

test("the tests' payloads have exactly the fields that the patch sends", () => {
    const [, move] = new Hand().draw(PEN, line({ x: 0, y: 0 }, { x: 8, y: 0 })).samples;

    expect(Object.keys(android().touch(move, [])).sort()).toEqual(androidTouch);
    expect(Object.keys(android().hover(move)).sort()).toEqual(androidHover);
    expect(Object.keys(ios.touch(move, [])).sort()).toEqual(iosTouch);
});
