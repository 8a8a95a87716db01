import { disk } from './disk';

export const {
    fileSize,
    fileUri,
    freeSpace,
    moveFile,
    readFile,
    readRange,
    releaseUri,
    removePath,
    takeIn,
    writeInPieces,
} = disk;
export { clearTempFolders, listFiles, newTempFolder, withTempFolder, writeFile } from './folders';
export {
    CACHE_FOLDER,
    cachePath,
    childPath,
    MEDIA_FOLDER,
    mediaPath,
    staysInside,
    type StoredPath,
} from './paths';
export { pickDocument, type PickedDocument } from './pickDocument';
export type { Append, Bytes } from './types';
