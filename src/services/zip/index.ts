import { archiver } from './archiver';

export const { openZip, zipFiles, zipFolder } = archiver;
export type { OpenZip, ZipEntry } from './types';
