import { squash, type Edit } from '../model/edit';
import type { NoteDocument } from '../model/NoteDocument';

/** Records changes so that a run of typing is one undo step. */
export class TypingHistory {
    /** True while the document is announcing one of these changes. */
    isRecording = false;
    private run: Edit | undefined;

    constructor(private readonly document: NoteDocument) {}

    /** Joins the run, unless it was ended or something else has happened since. */
    record(edit: Edit): void {
        const { document } = this;
        const run = this.run === document.lastEdit && !document.canRedo ? this.run : undefined;
        this.isRecording = true;
        try {
            if (run) document.amend(edit);
            else document.commit(edit);
        } finally {
            this.isRecording = false;
        }
        // A run that cancels itself out leaves an earlier step on top, which must not be joined.
        const mayCancel = run && edit.every(({ after }) => !after);
        const cancelled = mayCancel && squash([...run, ...edit]).length === 0;
        this.run = cancelled ? undefined : document.lastEdit;
    }

    endRun(): void {
        this.run = undefined;
    }
}
