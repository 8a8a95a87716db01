import fs from 'node:fs';
import path from 'node:path';
import { disk } from '../standIns/expo-sqlite';
import { storage } from '../standIns/expo-file-system';

const { writeSync } = fs;
const noSpace = () => new Error('No space left on device');

/** The bytes of all the app's files. */
export function bytesStored() {
    return fs
        .readdirSync(storage.root, { recursive: true })
        .map((name) => fs.statSync(path.join(storage.root, name)))
        .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
}

/** Lets each write store only as many bytes as `allow` gives, and fails it if that is not all. */
export function limitWrites(allow) {
    return jest.spyOn(fs, 'writeSync').mockImplementation((file, bytes, from, length, at) => {
        const overwritten = typeof at === 'number' ? fs.fstatSync(file).size - at : 0;
        const allowed = Math.min(length, allow(length, overwritten));
        writeSync(file, bytes, from, allowed, at);
        if (allowed < length) throw noSpace();
        return length;
    });
}

/** Something else takes every free byte. Only what the app deletes gives it room again. */
export function fillDisk() {
    const capacity = bytesStored();
    const room = () => capacity - bytesStored();
    disk.onStatement = (statement) => {
        if (statement === 'COMMIT' && room() < 65_536) throw noSpace();
    };
    limitWrites((_length, overwritten) => overwritten + room());
}
