import { applyToContent, applyToList, EMPTY_CONTENT, type PageContent } from './content';
import { invert, pageIdOf, squash, type Change, type Edit } from './edit';
import type { Page } from './page';

const UNDO_STEPS = 500;

/** Where a document's pages come from and its edits go. */
export interface NoteStorage {
    loadPage(pageId: string): Promise<PageContent>;
    save(edit: Edit): void;
}

/** Changes that show at once but are not yet saved or undoable, such as an eraser's sweep. */
export interface Draft {
    apply(edit: Edit): void;
    /** Makes everything applied so far one undo step. */
    commit(): void;
    cancel(): void;
}

/** An open note: its pages, the content of those that are loaded, and its undo history. */
export class NoteDocument {
    private readonly contents = new Map<string, PageContent>();
    private readonly loading = new Map<string, Promise<void>>();
    /** Pages that stay loaded, since storage may not have caught up with them. */
    private readonly edited = new Set<string>();
    private readonly listeners = new Set<(edit: Edit) => void>();
    private readonly undoable: Edit[] = [];
    private redoable: Edit[] = [];
    private openDrafts = 0;

    constructor(
        readonly noteId: string,
        private pageList: readonly Page[],
        private readonly storage: NoteStorage,
    ) {}

    get pages(): readonly Page[] {
        return this.pageList;
    }

    get canUndo(): boolean {
        return this.undoable.length > 0;
    }

    get canRedo(): boolean {
        return this.redoable.length > 0;
    }

    /** The edit that `undo` would reverse. */
    get lastEdit(): Edit | undefined {
        return this.undoable.at(-1);
    }

    page(pageId: string): Page | undefined {
        return this.pageList.find((page) => page.id === pageId);
    }

    /** Undefined until the page is loaded. Only loaded pages can have their content edited. */
    contentOf(pageId: string): PageContent | undefined {
        return this.contents.get(pageId);
    }

    async load(pageId: string): Promise<PageContent> {
        while (!this.contents.has(pageId)) {
            if (!this.loading.has(pageId)) this.loading.set(pageId, this.fetch(pageId));
            await this.loading.get(pageId);
        }
        return this.contents.get(pageId)!;
    }

    /** Frees the content of every other page that can be loaded again. */
    keepOnly(pageIds: ReadonlySet<string>): void {
        for (const id of this.contents.keys()) {
            if (!pageIds.has(id) && !this.edited.has(id)) this.contents.delete(id);
        }
    }

    /** Keeps a loaded page from being freed, as for one that has the caret. */
    pin(pageId: string): void {
        this.edited.add(pageId);
    }

    /** Hears every change as it shows. An empty edit means that only the history changed. */
    readonly subscribe = (listener: (edit: Edit) => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    commit(edit: Edit): void {
        this.apply(edit);
        this.record(edit);
        this.announce(edit);
    }

    /** Commits `edit` as part of the last undo step, as with a run of typing. */
    amend(edit: Edit): void {
        this.apply(edit);
        this.storage.save(edit);
        this.remember(squash([...(this.undoable.pop() ?? []), ...edit]));
        this.announce(edit);
    }

    draft(): Draft {
        const changes: Change[] = [];
        const show = (edit: Edit): void => {
            this.apply(edit);
            this.announce(edit);
        };
        this.openDrafts++;
        return {
            apply: (edit) => {
                for (const change of edit) changes.push(change);
                show(edit);
            },
            commit: () => {
                this.openDrafts--;
                this.record(squash(changes));
                this.announce([]);
            },
            cancel: () => {
                this.openDrafts--;
                show(invert(squash(changes)));
            },
        };
    }

    undo(): Edit | undefined {
        return this.reverse(this.undoable, this.redoable);
    }

    redo(): Edit | undefined {
        return this.reverse(this.redoable, this.undoable);
    }

    /** Undoes the last step and forgets it, as for a mark that a palm made. */
    retract(): void {
        this.reverse(this.undoable, []);
    }

    private reverse(from: Edit[], to: Edit[]): Edit | undefined {
        if (this.openDrafts > 0 || from.length === 0) return undefined;
        const edit = invert(from.pop()!);
        to.push(edit);
        this.apply(edit);
        this.storage.save(edit);
        this.announce(edit);
        return edit;
    }

    private record(edit: Edit): void {
        if (edit.length === 0) return;
        this.storage.save(edit);
        this.remember(edit);
    }

    private remember(edit: Edit): void {
        this.redoable = [];
        if (edit.length > 0) this.undoable.push(edit);
        if (this.undoable.length > UNDO_STEPS) this.undoable.shift();
    }

    private apply(edit: Edit): void {
        const pageChanges: Change<'page'>[] = [];
        const byPage = new Map<string, Change[]>();
        for (const change of edit) {
            const pageId = pageIdOf(change);
            if (change.kind === 'page') pageChanges.push(change);
            else if (byPage.has(pageId)) byPage.get(pageId)!.push(change);
            else byPage.set(pageId, [change]);
        }

        this.pageList = applyToList(this.pageList, pageChanges, (page) => page.index);
        for (const { before, after } of pageChanges) {
            if (after && !before) this.setContent(after.id, EMPTY_CONTENT);
        }
        for (const [pageId, changes] of byPage) {
            const content = this.contents.get(pageId);
            if (!content) throw new Error('The edited page is not loaded');
            this.setContent(pageId, applyToContent(content, changes));
        }
    }

    private setContent(pageId: string, content: PageContent): void {
        this.contents.set(pageId, content);
        this.edited.add(pageId);
    }

    private announce(edit: Edit): void {
        for (const listener of this.listeners) listener(edit);
    }

    private async fetch(pageId: string): Promise<void> {
        try {
            const content = await this.storage.loadPage(pageId);
            if (!this.contents.has(pageId)) this.contents.set(pageId, content);
        } finally {
            this.loading.delete(pageId);
        }
    }
}
