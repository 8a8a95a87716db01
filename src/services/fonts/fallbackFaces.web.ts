import { SCRIPT_COVERAGE, SCRIPT_FAMILIES } from '@/page/text/scripts';
import { SCRIPT_FILES } from './scriptFiles';
import type { Face } from './types';

/** A browser gives Skia none of its fonts. */
export const FALLBACK_FACES: readonly Face[] = SCRIPT_FAMILIES.map((family) => ({
    family,
    file: SCRIPT_FILES[family],
    covers: SCRIPT_COVERAGE[family],
}));
