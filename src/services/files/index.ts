import { disk } from './disk';

export const {
    fileSize,
    fileUri,
    freeSpace,
    moveFile,
    readFile,
    openFile,
    releasePicked,
    releaseUri,
    removePath,
    takeIn,
    writeInPieces,
} = disk;
export { joinBytes, uint32At, uint32Bytes } from './bytes';
export {
    clearTempFolders,
    listFiles,
    newTempFolder,
    readRange,
    withTempFolder,
    writeFile,
} from './folders';
export {
    CACHE_FOLDER,
    cachePath,
    childPath,
    fileName,
    MEDIA_FOLDER,
    mediaPath,
    TEMP_FOLDER,
    type StoredPath,
} from './paths';
export { inLanes } from './inLanes';
export { pickDocument, type PickedDocument } from './pickDocument';
export type { Append, Bytes, ByteSource } from './types';
