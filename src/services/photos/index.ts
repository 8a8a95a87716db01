import type { PageAssets } from '@/page/paint/pictures';

// PENDING
export const loadPhoto: PageAssets['photo'] = () => Promise.reject(new Error('PENDING'));
