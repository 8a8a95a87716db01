export { BrokenSealError, openSealed, writeSealed } from './sealedFile';
