import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { childPath, listFiles, newTempFolder, readFile } from '@/services/files';
import { storage } from '@test/standIns/expo-file-system';
import { BadZipError, openZip } from '.';

const FILES = { 'a.pdf': randomBytes(150_000), empty: Buffer.of(), 'b.jpg': randomBytes(9) };
const BOMB = deflateRawSync(Buffer.alloc(5e6));
const ENTRY = Buffer.from('PK\x01\x02', 'latin1');

const level0 = (bytes) => deflateRawSync(bytes, { level: 0 });

/** Declares each file's true size, and holds whatever `pack` makes of it. */
function deflated(files, pack) {
    const pieces = [];
    const archive = new Zip((_error, bytes) => pieces.push(bytes));
    for (const [name, bytes] of Object.entries(files)) {
        const entry = Object.assign(new ZipPassThrough(name), {
            compression: 8,
            process: () => entry.ondata(null, pack(bytes), true),
        });
        archive.add(entry);
        entry.push(bytes, true);
    }
    archive.end();
    return Buffer.concat(pieces);
}

const stored = (files) => Buffer.from(zipSync(files, { level: 0 }));

function edited(archive, edit) {
    const copy = Buffer.from(archive);
    edit(copy, copy.lastIndexOf(ENTRY));
    return copy;
}

let libraryCalls;

async function unpack(archive) {
    const source = { size: archive.length, read: async (at, n) => archive.subarray(at, at + n) };
    const folder = newTempFolder();
    const zip = await openZip(source, childPath(newTempFolder(), 'spare'), () => {});
    await zip.unzip(
        folder,
        () => {},
        () => {},
    );
    const files = {};
    for (const name of await listFiles(folder))
        files[name] = Buffer.from(await readFile(childPath(folder, name))).toString('hex');
    return files;
}

beforeEach(() => {
    libraryCalls = 0;
    storage.onChange = (action) => action === 'unzip' && libraryCalls++;
});

const endingEmpty = (bytes) => (bytes.length > 0 ? level0 : deflateRawSync)(bytes);
// Made by `zip -0 -fz`.
const ZIP64 = readFileSync(join(__dirname, '../../../test/formats/zip64.zip'));

test.each([
    ['stored entries', stored(FILES), FILES],
    ['entries deflated at level 0', deflated(FILES, level0), FILES],
    ['an empty coded block', deflated(FILES, endingEmpty), FILES],
    ['ZIP64 records', ZIP64, { a: Buffer.from('one'), b: Buffer.from('two') }],
])('an archive with %s unpacks', async (_name, archive, files) => {
    const hex = Object.entries(files).map(([name, bytes]) => [name, bytes.toString('hex')]);
    expect(await unpack(archive)).toEqual(Object.fromEntries(hex));
});

const small = { a: Buffer.alloc(100) };
const afterStoredBlock = (bytes) => Buffer.concat([Buffer.of(0), level0(bytes).subarray(1), BOMB]);
const twoFiles = stored({ ...small, b: Buffer.alloc(100) });

test.each([
    ['inflates past its declared size', deflated(small, () => BOMB)],
    ['starts to inflate after a plain block', deflated(small, afterStoredBlock)],
    ['holds more than it declares', deflated(small, () => level0(Buffer.alloc(101)))],
    ['holds less than it declares', deflated(small, () => level0(Buffer.alloc(99)))],
    ['is deflated only in its own header', edited(stored({ a: BOMB }), (zip) => (zip[8] = 8))],
    ['is larger in its own header', edited(twoFiles, (zip) => (zip[22] = 200))],
    ['has an unknown method', edited(stored(small), (zip, at) => (zip[8] = zip[at + 10] = 12))],
    ['shares its bytes with another', edited(twoFiles, (zip, at) => zip.writeUInt32LE(0, at + 42))],
    ['shares its name with another', stored({ ...small, A: Buffer.of(1) })],
    [
        'hides behind a second directory',
        Buffer.concat([deflated(small, () => BOMB), stored(small)]),
    ],
])('an entry that %s is refused before anything is unpacked', async (_name, archive) => {
    await expect(unpack(archive)).rejects.toThrow(BadZipError);
    expect(libraryCalls).toBe(0);
});
