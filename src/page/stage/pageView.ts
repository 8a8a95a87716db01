import type { InkToken } from '@/theme/pagePalette';
import type { Bounds, Point } from '../model/geometry';
import type { Page } from '../model/page';

/** A page's top left corner in the drawing area, and its size there in screen units a point. */
export interface Placement extends Point {
    readonly zoom: number;
}

/** The pages on screen, as controls that lie over them see it. */
export interface PageView {
    /** Undefined for a page that the note no longer has. */
    placementOf(pageId: string): Placement | undefined;
    /** Hears every scroll, zoom and resize. */
    subscribe(listener: () => void): () => void;
    /** The page that the page number shows, and the middle of its visible part. */
    focus(): { readonly page: Page; readonly at: Point };
    /** Scrolls as little as brings `bounds` into view, above `covered` units of keyboard. */
    reveal(pageId: string, bounds: Bounds, covered?: number): void;
    /** The token's colour on the ground at a place. */
    inkAt(pageId: string, token: InkToken, at: Point): string;
    /** Leaves these lines and elements unpainted, while a text input shows them instead. */
    conceal(ids: readonly string[]): void;
}
