export { InvalidBackupError } from './dumpFile';
export { dumpLibrary, weighLibrary } from './dumpLibrary';
export { mergeStaged } from './merge';
export { replaceWithStaged } from './replace';
export type { Selection } from './selection';
export { discardStaged, narrowStaged, placeStagedMedia, stageLibrary } from './staging';
