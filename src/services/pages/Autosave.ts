import { squash, type Change, type Edit } from '@/page/model/edit';
import { takingTurns } from '@/page/model/turns';

const AFTER_LAST_CHANGE_MS = 1000;
const AT_LEAST_EVERY_MS = 2000;

/** Gathers edits and stores them together. What fails to be stored is kept, and tried again. */
export class Autosave {
    private waiting: Change[] = [];
    private storing: Edit = [];
    private quietTimer?: ReturnType<typeof setTimeout>;
    private deadline?: ReturnType<typeof setTimeout>;
    private readonly inTurn = takingTurns();

    constructor(
        private readonly store: (edit: Edit) => Promise<void>,
        private readonly onOutcome: (saved: boolean) => void,
    ) {}

    /** The edits that aren't known to be stored, in order. The first may already be. */
    get unsaved(): Edit[] {
        return [this.storing, squash(this.waiting)].filter((edit) => edit.length > 0);
    }

    add(edit: Edit): void {
        for (const change of edit) this.waiting.push(change);
        clearTimeout(this.quietTimer);
        this.quietTimer = this.saveIn(AFTER_LAST_CHANGE_MS);
        this.deadline ??= this.saveIn(AT_LEAST_EVERY_MS);
    }

    /** Stores all edits so far. Rejects if they couldn't be. */
    flush(): Promise<void> {
        return this.inTurn(() => this.save());
    }

    private saveIn(ms: number): ReturnType<typeof setTimeout> {
        // `onOutcome` reports a failure.
        return setTimeout(() => this.flush().catch(() => undefined), ms);
    }

    private async save(): Promise<void> {
        clearTimeout(this.quietTimer);
        clearTimeout(this.deadline);
        this.deadline = undefined;
        const edit = squash(this.waiting);
        this.waiting = [];
        this.storing = edit;
        try {
            if (edit.length > 0) await this.store(edit);
            this.storing = [];
            this.onOutcome(true);
        } catch (error) {
            this.storing = [];
            this.waiting = [...edit, ...this.waiting];
            this.deadline ??= this.saveIn(AT_LEAST_EVERY_MS);
            this.onOutcome(false);
            throw error;
        }
    }
}
