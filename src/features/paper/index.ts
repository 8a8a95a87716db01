import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page, PaperStyle } from '@/page/model/page';

// PENDING
export const DefaultPaperRow = (): null => null;
export const paperForNewNote = (): PaperStyle => 'blank';
export const openPaperSheet = (_document: NoteDocument, _page: Page): void => undefined;
