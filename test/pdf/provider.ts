// A document behind a content:// address, as Android's picker gives it and blob-util reads it.
import { writeFileSync } from 'node:fs';
import BlobUtil from 'react-native-blob-util';

export function providedDocument(bytes) {
    const uri = 'content://com.example.documents/document/7';
    let bytesRead = 0;
    BlobUtil.fs.slice = async (source, path, start, end) => {
        // The library calls its `stat` here, which fails for most providers.
        if (source !== uri || !start || !end) throw new Error(`failed to stat path ${source}`);
        const piece = bytes.subarray(Math.trunc(start), end);
        bytesRead += piece.length;
        writeFileSync(path, piece);
    };
    BlobUtil.fs.cp = async (source, path) => {
        if (source !== uri) throw new Error(`Source file at path ${source} does not exist`);
        writeFileSync(path, bytes);
    };
    return { name: 'Atlas.pdf', size: bytes.length, uri, bytesRead: () => bytesRead };
}
