import { archiver } from './archiver';

export const { openZip, zipFiles, zipFolder } = archiver;
export { BadZipError, type OpenZip } from './types';
