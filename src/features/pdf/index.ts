import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page, PageFormat } from '@/page/model/page';
import type { Points } from '@/page/model/points';
import type { Place } from '@/services/database/place';

// PENDING
export const PdfHost = (): null => null;
export const useImportPdf = (): {
    asNote(place: Place): void;
    asPages(): Promise<PageFormat[]>;
} => ({
    asNote: () => undefined,
    asPages: async () => [],
});
export const PdfMenuRows = (_: { document: NoteDocument; page: Page; close(): void }): null => null;
export const SnapToTextSwitch = (): null => null;
export const snapToPrint = async (
    _page: Page,
    _points: Points,
): Promise<{ points: Points; width: number } | null> => null;
