import type { Face } from './types';

/** On phones, Skia and text inputs both fall back on the system's fonts. */
export const FALLBACK_FACES: readonly Face[] = [];
