import { answerCalls } from '../workerCalls.web';

export interface WriteRequest {
    readonly action: 'open' | 'append' | 'close';
    readonly path: string;
    readonly bytes?: Uint8Array<ArrayBuffer>;
}

/** The request's own, handed back to be filled again. */
export type WriteReply = Pick<WriteRequest, 'bytes'>;

/** Only workers have these, so TypeScript's description of the DOM leaves them out. */
interface DirectFile {
    write(bytes: Uint8Array): number;
    truncate(size: number): void;
    close(): void;
}

const files = new Map<string, DirectFile>();

async function open(path: string): Promise<DirectFile> {
    const names = path.split('/');
    const name = names.pop()!;
    let folder = await navigator.storage.getDirectory();
    for (const each of names) folder = await folder.getDirectoryHandle(each, { create: true });
    const file: object = await folder.getFileHandle(name, { create: true });
    return (file as { createSyncAccessHandle(): Promise<DirectFile> }).createSyncAccessHandle();
}

answerCalls<WriteRequest, WriteReply>(async ({ action, path, bytes }) => {
    if (action === 'open') files.set(path, await open(path));
    const file = files.get(path);
    if (!file) throw new Error(`${path} is not open`);
    if (action === 'open') file.truncate(0);
    if (bytes && file.write(bytes) !== bytes.length) throw new Error('The disk is full');
    if (action === 'close') {
        files.delete(path);
        file.close();
    }
    return { bytes };
});
