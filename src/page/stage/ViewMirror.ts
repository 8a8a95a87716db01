import { boundsOfSize, type Bounds } from '../model/geometry';
import type { Page } from '../model/page';
import type { Size } from '../model/ruling';
import { layOut } from '../model/slots';
import type { StageCommand } from './messages';
import type { Placement } from './pageView';
import {
    anchorOf,
    currentIndex,
    partIn,
    place,
    toScreen,
    type Anchor,
    type View,
    type Viewport,
} from './viewport';

const REVEAL_MARGIN = 16;

/** The JS runtime's copy of the stage's view. It asks for changes, and follows the answers. */
export class ViewMirror {
    /** False until the stage has a size, and so takes input. */
    hasView = false;
    protected viewport: Viewport;
    /** Whether the next view answers `show`, and so is no step of a gesture. */
    protected isJumping = false;
    private hasSize = false;
    private readonly listeners = new Set<() => void>();

    /** `opening` is where to open once the screen's size is known. */
    constructor(
        pages: readonly Page[],
        private opening: Anchor,
        protected readonly send: (command: StageCommand) => void,
    ) {
        this.viewport = {
            slots: layOut(pages),
            size: { width: 1, height: 1 },
            pixelRatio: 1,
            view: { x: 0, y: 0, width: 1 },
        };
    }

    get anchor(): Anchor {
        return this.hasView ? anchorOf(this.viewport) : this.opening;
    }

    get pageIndex(): number {
        if (this.hasView) return currentIndex(this.viewport);
        const index = this.viewport.slots.findIndex(({ id }) => id === this.opening.pageId);
        return Math.max(0, index);
    }

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    isInView(pageId: string): boolean {
        return this.visiblePart(pageId) !== null;
    }

    placementOf(pageId: string): Placement | undefined {
        const slot = this.viewport.slots.find(({ id }) => id === pageId);
        return slot && place(this.viewport, slot);
    }

    resize(size: Size, pixelRatio: number): void {
        if (size.width === 0 || size.height === 0) return;
        this.viewport = { ...this.viewport, size, pixelRatio };
        const anchor = this.hasSize ? undefined : this.opening;
        this.hasSize = true;
        this.arrange(anchor);
    }

    show(anchor: Anchor): void {
        if (!this.hasView) this.opening = anchor;
        this.isJumping = true;
        this.arrange(anchor);
    }

    showPage(pageId: string): void {
        this.show({ ...this.anchor, pageId, y: 0 });
    }

    fitToWidth(): void {
        this.show({ ...this.anchor, x: 0, magnification: 1 });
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

    protected visiblePart(pageId: string): Bounds | null {
        const { viewport } = this;
        const slot = viewport.slots.find(({ id }) => id === pageId);
        return slot ? partIn(viewport, slot, boundsOfSize(viewport.size)) : null;
    }

    protected mirrorView(view: View): void {
        this.hasView = true;
        this.isJumping = false;
        this.viewport = { ...this.viewport, view };
        for (const listener of this.listeners) listener();
    }

    protected mirrorPages(pages: readonly Page[]): void {
        this.viewport = { ...this.viewport, slots: layOut(pages) };
        this.arrange();
    }

    private arrange(anchor?: Anchor): void {
        const { slots, size, pixelRatio } = this.viewport;
        if (this.hasSize) this.send({ type: 'arrange', slots, size, pixelRatio, anchor });
    }
}
