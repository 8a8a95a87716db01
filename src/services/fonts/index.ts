import type { PageAssets } from '@/page/paint/pictures';

// PENDING
export const loadFonts: PageAssets['fonts'] = () => Promise.reject(new Error('PENDING'));
