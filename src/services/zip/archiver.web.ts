import { configure, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';
import {
    childPath,
    fileName,
    inLanes,
    listFiles,
    openFile,
    writeInPieces,
    type Append,
    type ByteSource,
    type StoredPath,
} from '@/services/files';
import { CHUNK_BYTES, type Archiver, type OnProgress } from './types';

// Each read and write is a round trip to another process, so they are few, large and overlapped.
const CHUNKS_AHEAD = 2;
configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

const readerOf = ({ size, read }: ByteSource): Reader<null> =>
    Object.assign(new Reader(null), { size, readUint8Array: read });

const streamTo = (append: Append): WritableStream =>
    new WritableStream({ write: append }, { highWaterMark: CHUNKS_AHEAD });

async function pack(
    entries: readonly { name: string; path: StoredPath }[],
    append: Append,
    onProgress?: OnProgress,
): Promise<void> {
    const writer = new ZipWriter(streamTo(append), { level: 0 });
    const sources = await Promise.all(entries.map(({ path }) => openFile(path)));
    for (const [index, { name }] of entries.entries()) {
        await writer.add(name, readerOf(sources[index]!));
        onProgress?.((index + 1) / entries.length);
    }
    await writer.close();
}

export const archiver: Archiver = {
    async zipFolder(folder, zip, onProgress) {
        const names = (await listFiles(folder)).sort();
        const entries = names.map((name) => ({ name, path: childPath(folder, name) }));
        await writeInPieces(zip, (append) => pack(entries, append, onProgress));
    },

    zipFiles(files, append, onProgress) {
        const entries = files.map((path) => ({ name: fileName(path), path }));
        return pack(entries, append, onProgress);
    },

    async openZip(source) {
        // Other writers repeat an entry's flags loosely in its own header. The directory decides.
        const reader = new ZipReader(readerOf(source), { checkLocalDirectory: false });
        return {
            async entries() {
                const entries = await reader.getEntries();
                return entries.map((entry) => ({
                    name: entry.filename,
                    size: entry.uncompressedSize,
                }));
            },
            async unzip(folder, onProgress) {
                const files = (await reader.getEntries()).filter((entry) => !entry.directory);
                const unpack = (file: (typeof files)[number]): Promise<void> =>
                    writeInPieces(childPath(folder, file.filename), async (append) => {
                        await file.getData(streamTo(append));
                    });
                await inLanes(files, unpack, onProgress);
            },
        };
    },
};
