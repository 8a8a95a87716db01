import { MOST_TAKEN_BACK } from '../input/pointer';
import { added, type Edit } from '../model/edit';
import { newId } from '../model/ids';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';
import type { Points } from '../model/points';
import { inkBounds, type AudioMark } from '../model/stroke';
import type { PageTool, ToolGesture } from '../tools/tool';
import type { FinishedStroke, StageEvent } from './messages';

/** What other features add to a stroke as it is finished. */
export interface StrokeFinishers {
    audioMarkAt(epochMs: number): AudioMark | null;
    /** A highlight moved onto the line of print that it follows, or null to leave it. */
    snapHighlight(page: Page, points: Points): Promise<{ points: Points; width: number } | null>;
}

/** Turns the stage's contacts into edits. */
export class Contacts {
    private tool: PageTool | null = null;
    private eraser: PageTool | null = null;
    private gesture: ToolGesture | undefined;
    private editBeforeMark: Edit | undefined;
    /** What each of the last marks did, if anything. Latest first. */
    private markEdits: (Edit | undefined)[] = [];

    constructor(
        private readonly document: NoteDocument,
        private readonly finishers: StrokeFinishers,
    ) {}

    /** `tool` takes the contacts when no pen is chosen, and `eraser` when the stylus asks. */
    equip(tool: PageTool | null, eraser: PageTool): void {
        this.tool = tool;
        this.eraser = eraser;
    }

    /** Call it for one event at a time, in order. */
    async handle(event: StageEvent): Promise<void> {
        const { document } = this;
        switch (event.type) {
            case 'penDown':
                this.editBeforeMark = document.lastEdit;
                return;
            case 'penUp': {
                if (!event.kept) return;
                const edit =
                    document.lastEdit === this.editBeforeMark ? undefined : document.lastEdit;
                this.markEdits = [edit, ...this.markEdits].slice(0, MOST_TAKEN_BACK);
                return;
            }
            case 'stroke':
                return this.addStroke(event.stroke);
            case 'begin':
            case 'tap': {
                await document.load(event.pageId);
                const page = document.page(event.pageId);
                const tool = event.erase ? this.eraser : this.tool;
                if (!page) return;
                const start = { document, page, at: event.at, zoom: event.zoom };
                if (event.type === 'tap') tool?.tap?.(start);
                else this.gesture = tool?.begin(start);
                return;
            }
            case 'extend':
                return this.gesture?.extend(event.path);
            case 'end':
            case 'cancel':
                return this.finish(event.type);
            case 'retract': {
                const edit = this.markEdits.shift();
                if (edit && edit === document.lastEdit) document.retract();
            }
        }
    }

    private finish(how: 'end' | 'cancel'): void {
        const { gesture } = this;
        this.gesture = undefined;
        gesture?.[how]();
    }

    private async addStroke({
        pageId,
        nib,
        points: drawn,
        startedAt,
        ruled,
    }: FinishedStroke): Promise<void> {
        const page = this.document.page(pageId);
        if (!page) return;
        const snapped =
            nib.tool === 'highlighter' && !ruled && page.pdfPageRef
                ? await this.finishers.snapHighlight(page, drawn)
                : null;
        const { strokes } = await this.document.load(pageId);
        const shaped = { ...nib, width: snapped?.width ?? nib.width };
        const points = Float32Array.from(snapped?.points ?? drawn);
        this.document.commit([
            added('stroke', {
                ...shaped,
                id: newId(),
                pageId,
                order: (strokes.at(-1)?.order ?? 0) + 1,
                points,
                createdAt: startedAt,
                audio: this.finishers.audioMarkAt(startedAt),
                bounds: inkBounds(shaped, points),
            }),
        ]);
    }
}
