import { write } from '@/services/database/connection';
import { freshLibrary } from '../database';
import { sound } from '../standIns/expo-audio';
import { Paths, storage } from '../standIns/expo-file-system';

export const NOTE = 'note';

/** A new phone whose library holds one note. */
export async function phoneWithNote() {
    storage.wipe();
    Paths.document.create();
    Object.assign(sound, {
        microphoneAllowed: true,
        notificationsAllowed: true,
        isSilenced: false,
        recorder: null,
        player: null,
    });
    await freshLibrary();
    await write((sql) =>
        sql.script(`
            INSERT INTO notebooks (id, name, folded, colour, sort_index, created_at, updated_at)
            VALUES ('book', 'Biology', 'biology', 'blue', 0, 0, 0);
            INSERT INTO notes (id, notebook_id, title, folded, paper_style, created_at, updated_at,
                               last_opened_at)
            VALUES ('${NOTE}', 'book', 'Cells', 'cells', 'blank', 0, 0, 0)`),
    );
}
