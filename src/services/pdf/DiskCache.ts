import {
    childPath,
    listFiles,
    readFile,
    removePath,
    writeFile,
    type Bytes,
    type StoredPath,
} from '@/services/files';

interface Entry {
    readonly key: string;
    readonly storedAt: number;
    readonly bytes: number;
}

// A file's name holds its age and size, so that one listing gives the whole index.
const nameOf = ({ key, storedAt, bytes }: Entry): string => `${key}_${storedAt}_${bytes}`;

function entryNamed(name: string): Entry[] {
    const [, key, storedAt, bytes] = /^(.+)_(\d+)_(\d+)$/.exec(name) ?? [];
    return key ? [{ key, storedAt: Number(storedAt), bytes: Number(bytes) }] : [];
}

/** Files that can be made again, within a byte budget. Any of them may vanish at any time. */
export class DiskCache {
    /** Least recently used first. */
    private index: Promise<Map<string, Entry>> | undefined;

    constructor(
        private readonly folder: StoredPath,
        private readonly budget: number,
    ) {}

    async has(key: string): Promise<boolean> {
        return (await this.entries()).has(key);
    }

    async get(key: string): Promise<Bytes | null> {
        const entries = await this.entries();
        const entry = entries.get(key);
        if (!entry) return null;
        const content = await readFile(this.pathOf(entry)).catch(() => null);
        entries.delete(key);
        if (content?.length !== entry.bytes) return null;
        entries.set(key, entry);
        return content;
    }

    async put(key: string, content: Uint8Array): Promise<void> {
        const entries = await this.entries();
        const entry = { key, storedAt: Date.now(), bytes: content.length };
        await writeFile(this.pathOf(entry), content);
        const dropped = entries.has(key) ? [entries.get(key)!] : [];
        entries.delete(key);
        entries.set(key, entry);

        let total = [...entries.values()].reduce((sum, { bytes }) => sum + bytes, 0);
        for (const oldest of entries.values()) {
            if (total <= this.budget) break;
            total -= oldest.bytes;
            entries.delete(oldest.key);
            dropped.push(oldest);
        }
        for (const old of dropped) await removePath(this.pathOf(old));
    }

    private pathOf(entry: Entry): StoredPath {
        return childPath(this.folder, nameOf(entry));
    }

    private entries(): Promise<Map<string, Entry>> {
        return (this.index ??= listFiles(this.folder)
            .catch(() => [])
            .then((names) => names.flatMap(entryNamed).sort((a, b) => a.storedAt - b.storedAt))
            .then((entries) => new Map(entries.map((entry) => [entry.key, entry]))));
    }
}
