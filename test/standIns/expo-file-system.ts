// The part of expo-file-system's API that the app uses, over a real temporary folder.
// It refuses what the native modules refuse, such as a missing parent folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fs.mkdtempSync(path.join(tmpdir(), 'study-notebook-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

/** What a test can do to the phone's storage from outside the app. */
export const storage = {
    root,
    freeBytes: 2 ** 40,
    /** Sees every change before it is made, and fails it by throwing. */
    onChange: (_action, _path) => {},
    wipe() {
        for (const name of fs.readdirSync(root))
            fs.rmSync(path.join(root, name), { recursive: true });
        storage.freeBytes = 2 ** 40;
        storage.onChange = () => {};
    },
};

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

class Entry {
    constructor(base, ...names) {
        if (/[ [\]^|{}]/.test(base.path ? '' : base))
            throw new Error(`Illegal character in ${base}`);
        this.isStreamed = !base.path && base.startsWith('content:');
        if (!this.isStreamed) this.path = path.join(base.path ?? fileURLToPath(base), ...names);
    }
    get name() {
        return path.basename(this.path);
    }
    get stat() {
        return fs.statSync(this.path, { throwIfNoEntry: false });
    }
    delete() {
        storage.onChange('delete', this.path);
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    get uri() {
        return `${pathToFileURL(this.path).href}/`;
    }
    get exists() {
        return this.stat?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
        if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
        return fs
            .readdirSync(this.path, { withFileTypes: true })
            .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
}

export class File extends Entry {
    get uri() {
        return pathToFileURL(this.path).href;
    }
    get exists() {
        return this.stat?.isFile() ?? false;
    }
    get size() {
        return this.stat?.size ?? 0;
    }
    create({ intermediates = false, overwrite = false } = {}) {
        storage.onChange('create', this.path);
        if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    async bytes() {
        return new Uint8Array(fs.readFileSync(this.path));
    }
    async copy(to, { overwrite = false } = {}) {
        storage.onChange('copy', to.path);
        // Android copies as many bytes as the descriptor's size, which for a provider's pipe is 0.
        if (this.isStreamed) return fs.writeFileSync(to.path, '');
        fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }
    async move(to, { overwrite = false } = {}) {
        storage.onChange('move', to.path);
        if (to.exists && !overwrite) throw new Error(`${to.uri} already exists`);
        fs.renameSync(this.path, to.path);
        this.path = to.path;
    }
    open(mode) {
        const descriptor = fs.openSync(this.path, mode);
        const handle = {
            offset: 0,
            readBytes: (length) => {
                const bytes = new Uint8Array(length);
                const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
                handle.offset += count;
                return bytes.slice(0, count);
            },
            writeBytes: (bytes) => {
                storage.onChange('write', this.path);
                handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
            },
            close: () => fs.closeSync(descriptor),
        };
        return handle;
    }
}

export const Paths = {
    document: new Directory({ path: root }, 'Documents'),
    cache: new Directory({ path: root }, 'Caches'),
    get availableDiskSpace() {
        return storage.freeBytes;
    },
};
