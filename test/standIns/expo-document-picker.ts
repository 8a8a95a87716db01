import { mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { storage } from './expo-file-system';

let choice = null;

/** Makes the next picker answer with a copy of this file, as iOS does. Otherwise it is cancelled. */
export function chooseDocument(name, bytes) {
    const copy = path.join(mkdtempSync(path.join(storage.root, 'Inbox-')), name);
    writeFileSync(copy, bytes);
    choice = { name, size: bytes.length, uri: pathToFileURL(copy).href };
    return choice;
}

export async function getDocumentAsync() {
    const assets = choice && [choice];
    choice = null;
    return { canceled: !assets, assets };
}
