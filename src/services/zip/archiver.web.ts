import type { Entry } from '@zip.js/zip.js';
import { childPath, fileName, listFiles, writeInPieces, type StoredPath } from '@/services/files';
import { blobAt } from '@/services/files/disk.web';
import type { Archiver, OnProgress } from './types';

const CHUNK_BYTES = 4 * 2 ** 20;

type ZipJs = typeof import('@zip.js/zip.js/lib/zip-core-custom.js');

async function loadZipJs(): Promise<ZipJs> {
    const zipJs = await import('@zip.js/zip.js/lib/zip-core-custom.js');
    zipJs.configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });
    return zipJs;
}

function writeStream(
    path: StoredPath,
    fill: (to: WritableStream) => Promise<unknown>,
): Promise<void> {
    return writeInPieces(path, async (append) => {
        await fill(new WritableStream({ write: append }));
    });
}

async function pack(
    entries: readonly { name: string; path: StoredPath }[],
    zip: StoredPath,
    onProgress?: OnProgress,
): Promise<void> {
    const { BlobReader, ZipWriter } = await loadZipJs();
    await writeStream(zip, async (stream) => {
        const writer = new ZipWriter(stream, { level: 0 });
        for (const [index, { name, path }] of entries.entries()) {
            await writer.add(name, new BlobReader(await blobAt(path)));
            onProgress?.((index + 1) / entries.length);
        }
        await writer.close();
    });
}

async function entriesOf(zip: StoredPath): Promise<Entry[]> {
    const { BlobReader, ZipReader } = await loadZipJs();
    return new ZipReader(new BlobReader(await blobAt(zip))).getEntries();
}

export const archiver: Archiver = {
    async zipFolder(folder, zip, onProgress) {
        const names = (await listFiles(folder)).sort();
        await pack(
            names.map((name) => ({ name, path: childPath(folder, name) })),
            zip,
            onProgress,
        );
    },

    zipFiles: (files, zip, onProgress) =>
        pack(
            files.map((path) => ({ name: fileName(path), path })),
            zip,
            onProgress,
        ),

    async listZip(zip) {
        const entries = await entriesOf(zip);
        return entries.map((entry) => ({ name: entry.filename, size: entry.uncompressedSize }));
    },

    async unzip(zip, folder, onProgress) {
        const files = (await entriesOf(zip)).filter((entry) => !entry.directory);
        for (const [index, file] of files.entries()) {
            await writeStream(childPath(folder, file.filename), (stream) => file.getData(stream));
            onProgress((index + 1) / files.length);
        }
    },
};
