import { configure, Reader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { childPath, fileName, listFiles, type Append, type StoredPath } from '@/services/files';
import { bulk } from '@/services/files/bulk';
import { readDirectory } from './directory';
import { pour } from './pour';
import { eachRun } from './runs';
import { CHUNK_BYTES, type Archiver, type OnProgress } from './types';

const CHUNKS_AHEAD = 2;
configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

async function pack(
    entries: readonly { name: string; path: StoredPath }[],
    append: Append,
    onProgress?: OnProgress,
): Promise<void> {
    const sources = await Promise.all(entries.map(({ path }) => bulk.openFile(path)));
    const total = sources.reduce((sum, { size }) => sum + size, 0);
    let packed = 0;
    const write: Append = (bytes) => {
        packed += bytes.length;
        onProgress?.(Math.min(1, packed / total));
        return append(bytes);
    };
    const output = new WritableStream({ write }, { highWaterMark: CHUNKS_AHEAD });
    const writer = new ZipWriter(output, { level: 0 });
    for (const { name } of entries) {
        // Each is let go once it is packed, and its stream with it.
        const { size, read } = sources.shift()!;
        await writer.add(name, Object.assign(new Reader(null), { size, readUint8Array: read }));
    }
    await writer.close();
}

export const archiver: Archiver = {
    async zipFolder(folder, zip) {
        const names = (await listFiles(folder)).sort();
        const entries = names.map((name) => ({ name, path: childPath(folder, name) }));
        await bulk.writeInPieces(zip, (append) => pack(entries, append));
    },

    zipFiles(files, append, onProgress) {
        const entries = files.map((path) => ({ name: fileName(path), path }));
        return pack(entries, append, onProgress);
    },

    async openZip(source) {
        const entries = await readDirectory(source);
        return {
            entries,
            async unzip(folder, onProgress, onFile) {
                for (const entry of entries) {
                    await bulk.writeInPieces(childPath(folder, entry.name), (append) =>
                        eachRun(source, entry, (...run) =>
                            pour(source, append, onProgress, ...run),
                        ),
                    );
                    onFile(entry.name);
                }
            },
        };
    },
};
