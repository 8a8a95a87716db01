import type { Point } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';

/** Where a contact began. The page's content is loaded. */
export interface ToolStart {
    readonly document: NoteDocument;
    readonly page: Page;
    readonly at: Point;
    /** Screen units a point, for reaches that should feel the same at any zoom. */
    readonly zoom: number;
}

/** One contact in progress. Points are on the page where it began, and may lie outside it. */
export interface ToolGesture {
    /** Whatever comes next waits for a promise that this returns. */
    extend(path: readonly Point[]): void | Promise<void>;
    end(): void;
    cancel(): void;
}

/** A tool that works on the document, on the JS runtime. The pens draw on the UI runtime. */
export interface PageTool {
    /** Shown as a ring around the pointer, in screen units. */
    readonly reach?: number;
    begin(start: ToolStart): ToolGesture;
    /** A tap by a finger that doesn't draw. */
    tap?(start: ToolStart): void;
}
