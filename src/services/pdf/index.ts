import type { PageAssets } from '@/page/paint/pictures';

// PENDING
export const loadPrint: PageAssets['print'] = () => Promise.reject(new Error('PENDING'));
