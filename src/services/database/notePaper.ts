import type { PaperStyle } from '@/page/model/page';
import { write } from './connection';

export function setNotePaper(noteId: string, style: PaperStyle): Promise<void> {
    return write((sql) =>
        sql.run('UPDATE notes SET paper_style = ? WHERE id = ?', [style, noteId]),
    );
}
