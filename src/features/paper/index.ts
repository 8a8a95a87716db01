import type { PaperStyle } from '@/page/model/page';

// PENDING
export const DefaultPaperRow = (): null => null;
export const paperForNewNote = (): PaperStyle => 'blank';
