export { BrokenSealError, openSealedFile, sealFile } from './sealedFile';
