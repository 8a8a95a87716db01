import type { InkToken } from '@/theme/pagePalette';
import type { Edit } from '../model/edit';
import { boundsOfSize, type Bounds, type Point } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';
import { toneAt } from '../paint/marks';
import type { PageAssets } from '../paint/pictures';
import { setPenDown } from '../paint/slices';
import type { Look } from '../paint/survey';
import { TileCache, type Demand, type TileUpdate } from '../paint/TileCache';
import { Contacts, type StrokeFinishers } from './Contacts';
import type { StageCommand, StageEvent } from './messages';
import type { PageView, Placement } from './pageView';
import {
    anchorOf,
    currentIndex,
    indexAt,
    layOut,
    partIn,
    place,
    toScreen,
    type Anchor,
    type Size,
    type View,
    type Viewport,
} from './viewport';

const ZOOM_SETTLES_MS = 150;
const REVEAL_MARGIN = 16;

export interface EngineParts extends StrokeFinishers {
    readonly document: NoteDocument;
    readonly assets: PageAssets;
    readonly look: Look;
    readonly anchor: Anchor;
    send(command: StageCommand): void;
    /** Something on the page can't be loaded or drawn. */
    report(pageId: string, error: unknown): void;
}

/** The JS runtime's half of the editor: it follows the stage's view with tiles and edits. */
export class PageEngine implements PageView {
    readonly tiles: TileCache;
    readonly contacts: Contacts;
    private readonly listeners = new Set<() => void>();
    private readonly unsubscribe: () => void;
    private viewport: Viewport;
    private look: Look;
    /** Where to open, until the screen's size is known. */
    private pendingAnchor: Anchor | undefined;
    private hasView = false;
    private isClosed = false;
    private zooming: ReturnType<typeof setTimeout> | undefined;
    private turn: Promise<void> = Promise.resolve();
    private committed = 0;
    private dried = 0;

    constructor(private readonly parts: EngineParts) {
        const { document } = parts;
        const unit = { width: 1, height: 1 };
        this.look = parts.look;
        this.pendingAnchor = parts.anchor;
        this.viewport = {
            slots: layOut(document.pages),
            size: unit,
            pixelRatio: 1,
            view: { x: 0, y: 0, width: 1 },
        };
        this.tiles = new TileCache(
            document,
            parts.assets,
            parts.look,
            (update) => this.publish(update),
            parts.report,
        );
        this.contacts = new Contacts(document, parts);
        this.unsubscribe = document.subscribe((edit) => this.follow(edit));
        // The first page loads while the screen is still being laid out. Its tiles report a failure.
        document.load(document.pages[this.pageIndex]!.id).catch(() => undefined);
    }

    get anchor(): Anchor {
        return this.hasView ? anchorOf(this.viewport) : this.parts.anchor;
    }

    get pageIndex(): number {
        return this.hasView
            ? currentIndex(this.viewport)
            : Math.max(
                  0,
                  this.viewport.slots.findIndex(({ id }) => id === this.parts.anchor.pageId),
              );
    }

    get isSharp(): boolean {
        return this.hasView && this.tiles.isSharp;
    }

    isInView(pageId: string): boolean {
        const { viewport } = this;
        const slot = viewport.slots.find(({ id }) => id === pageId);
        return !!slot && partIn(viewport, slot, boundsOfSize(viewport.size)) !== null;
    }

    setLook(look: Look): void {
        if (
            look.palette === this.look.palette &&
            look.keepsPdfColours === this.look.keepsPdfColours
        )
            return;
        this.look = look;
        this.tiles.setLook(look);
    }

    resize(size: Size, pixelRatio: number): void {
        if (size.width === 0 || size.height === 0) return;
        this.viewport = { ...this.viewport, size, pixelRatio };
        this.arrange(this.pendingAnchor);
        this.pendingAnchor = undefined;
    }

    show(anchor: Anchor): void {
        if (this.pendingAnchor) this.pendingAnchor = anchor;
        else this.arrange(anchor);
    }

    private arrange(anchor?: Anchor): void {
        const { slots, size, pixelRatio } = this.viewport;
        this.parts.send({ type: 'arrange', slots, size, pixelRatio, anchor });
    }

    showPage(pageId: string): void {
        this.show({ ...this.anchor, pageId, y: 0 });
    }

    fitToWidth(): void {
        this.show({ ...this.anchor, x: 0, magnification: 1 });
    }

    hear(event: StageEvent): void {
        if (event.type === 'view') return this.followView(event.view);
        this.turn = this.turn
            .then(() => this.contacts.handle(event))
            .catch((error: unknown) => this.parts.report(this.focus().page.id, error))
            .then(() => {
                if (event.type === 'stroke') this.committed = event.stroke.serial;
                if (event.type !== 'penDown') return;
                setPenDown(event.down && !this.isClosed);
                if (!event.down) this.tiles.work();
            });
    }

    /** Resolves once every contact so far is in the document. */
    async close(): Promise<void> {
        this.isClosed = true;
        clearTimeout(this.zooming);
        this.unsubscribe();
        this.parts.send({ type: 'close' });
        this.tiles.demand([], false);
        await this.turn;
        this.contacts.finish('end');
        setPenDown(false);
    }

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    placementOf(pageId: string): Placement | undefined {
        const slot = this.viewport.slots.find(({ id }) => id === pageId);
        return slot && place(this.viewport, slot);
    }

    focus(): { page: Page; at: Point } {
        const { viewport, pageIndex } = this;
        const slot = viewport.slots[pageIndex]!;
        const { left, top, right, bottom } =
            partIn(viewport, slot, boundsOfSize(viewport.size)) ?? boundsOfSize(slot);
        return {
            page: this.parts.document.pages[pageIndex]!,
            at: { x: (left + right) / 2, y: (top + bottom) / 2 },
        };
    }

    reveal(pageId: string, bounds: Bounds, covered = 0): void {
        const placement = this.placementOf(pageId);
        if (!placement) return;
        const { left, top, right, bottom } = toScreen(placement, bounds);
        const { width, height } = this.viewport.size;
        const shift = (from: number, to: number, room: number): number =>
            Math.max(REVEAL_MARGIN - from, Math.min(0, room - REVEAL_MARGIN - to));
        const dx = right - left > width ? 0 : shift(left, right, width);
        const dy = shift(top, bottom, height - covered);
        if (dx === 0 && dy === 0) return;
        // By anchor and not by distance, so that asking twice before the stage answers is harmless.
        const { view } = this.viewport;
        this.show(
            anchorOf({ ...this.viewport, view: { ...view, x: view.x + dx, y: view.y + dy } }),
        );
    }

    inkAt(pageId: string, token: InkToken, at: Point): string {
        return this.look.palette.marks[toneAt(this.tiles.tonesOf(pageId), at)][token];
    }

    conceal(ids: readonly string[]): void {
        this.tiles.conceal(ids);
    }

    private followView(view: View): void {
        if (this.isClosed) return;
        if (this.hasView && view.width !== this.viewport.view.width) {
            clearTimeout(this.zooming);
            this.zooming = setTimeout(() => {
                this.zooming = undefined;
                this.demand();
            }, ZOOM_SETTLES_MS);
        }
        this.hasView = true;
        this.viewport = { ...this.viewport, view };
        this.demand();
        for (const listener of this.listeners) listener();
    }

    private follow(edit: Edit): void {
        this.tiles.follow(edit);
        if (!edit.some((change) => change.kind === 'page')) return this.tiles.work();
        this.viewport = { ...this.viewport, slots: layOut(this.parts.document.pages) };
        this.arrange();
    }

    /** Asks for the pages in view and within a screen of it, and lets the others go. */
    private demand(): void {
        const { viewport } = this;
        const screen = boundsOfSize(viewport.size);
        const around = { ...screen, top: -screen.bottom, bottom: 2 * screen.bottom };
        const first = indexAt(viewport, around.top);
        const last = Math.max(
            indexAt(viewport, around.bottom),
            indexAt(viewport, screen.bottom) + 1,
        );
        const demands = viewport.slots.slice(first, last + 1).map((slot): Demand => ({
            pageId: slot.id,
            scale: place(viewport, slot).zoom * viewport.pixelRatio,
            visible: partIn(viewport, slot, screen),
            nearby: partIn(viewport, slot, around),
        }));
        this.parts.document.keepOnly(new Set(demands.map(({ pageId }) => pageId)));
        this.tiles.demand(demands, this.zooming !== undefined);
    }

    private publish(update: TileUpdate): void {
        const dried = update.marksReady ? this.committed : this.dried;
        const isNews =
            dried !== this.dried ||
            update.retired.length > 0 ||
            Object.keys(update.sheets).length > 0;
        this.dried = dried;
        if (isNews) this.parts.send({ type: 'tiles', update, dried });
    }
}
