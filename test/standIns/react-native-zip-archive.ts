// The part of zip-archive's API that the app uses, over fflate. Like the native modules it takes
// paths literally and makes no folder for an archive; like Android it deflates with zlib even
// at level 0.
import fs from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { unzipSync, Zip, ZipPassThrough } from 'fflate';
import { storage } from './expo-file-system';

export const NO_COMPRESSION = 0;

const listeners = new Set();
const plain = (address) => address.replace(/^file:\/\//, '');

export function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

async function eachWithProgress(items, work) {
    await Promise.resolve();
    items.forEach((item, index) => {
        work(item);
        for (const listener of listeners) listener({ progress: (index + 1) / items.length });
    });
}

function entriesAt(source) {
    if (fs.statSync(source).isFile()) return [[path.basename(source), source]];
    return fs
        .readdirSync(source, { recursive: true })
        .map((name) => [name, path.join(source, name)])
        .filter(([, file]) => fs.statSync(file).isFile());
}

export async function zip(sources, target, level) {
    storage.onChange('zip', plain(target));
    const archive = new Zip((_error, bytes) => fs.appendFileSync(plain(target), bytes));
    await eachWithProgress([sources].flat().map(plain).flatMap(entriesAt), ([name, file]) => {
        const entry = Object.assign(new ZipPassThrough(name), {
            compression: 8,
            process: (bytes) => entry.ondata(null, deflateRawSync(bytes, { level }), true),
        });
        archive.add(entry);
        entry.push(new Uint8Array(fs.readFileSync(file)), true);
    });
    archive.end();
    return target;
}

export async function unzip(source, target) {
    await eachWithProgress(
        Object.entries(unzipSync(new Uint8Array(fs.readFileSync(plain(source))))),
        ([name, bytes]) => {
            const file = path.join(plain(target), name);
            storage.onChange('unzip', file);
            fs.mkdirSync(path.dirname(file), { recursive: true });
            fs.writeFileSync(file, bytes);
        },
    );
    return target;
}
