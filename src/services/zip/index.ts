import { archiver } from './archiver';

export const { listZip, unzip, zipFiles, zipFolder } = archiver;
export type { ZipEntry } from './types';
