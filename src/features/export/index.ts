import type { ItemRef } from '@/services/database/place';

// PENDING
export const openExportSheet = (_item: ItemRef): void => undefined;
