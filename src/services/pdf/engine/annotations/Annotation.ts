import { floatsAt, readString, withMemory, withString, type Pdfium } from '../pdfium';

/** In the page's own units, with y running up. */
export interface Box {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
}

/** Red, green and blue from 0 to 1, as drawing operators take them. */
export type Colour = string;
export const BLACK: Colour = '0 0 0';

const NORMAL = 0;

/** One of a page's annotations, for as long as `withAnnotations` lends it. */
export class Annotation {
    constructor(
        readonly api: Pdfium,
        readonly handle: number,
    ) {}

    get subtype(): string {
        return this.text('Subtype');
    }

    get box(): Box {
        const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = withMemory(this.api, 16, (rect) => {
            this.api.FPDFAnnot_GetRect(this.handle, rect);
            return floatsAt(this.api, rect, 4);
        });
        const [width, height] = [Math.abs(x1 - x0), Math.abs(y1 - y0)];
        return { x: Math.min(x0, x1), y: Math.min(y0, y1), width, height };
    }

    get colour(): Colour | null {
        return withMemory(this.api, 12, (to) => {
            if (!this.api.EPDFAnnot_GetColor(this.handle, 0, to, to + 4, to + 8)) return null;
            return [0, 4, 8].map((at) => this.api.pdfium.getValue(to + at, 'i32') / 255).join(' ');
        });
    }

    get hasDrawing(): boolean {
        return this.api.EPDFAnnot_HasAppearanceStream(this.handle, NORMAL);
    }

    /** The operators that draw it. Those that are set are in the page's units. */
    get drawing(): string {
        return readString(this.api, (...to) =>
            this.api.FPDFAnnot_GetAP(this.handle, NORMAL, ...to),
        );
    }

    set drawing(operators: string) {
        withString(this.api, operators, (from) =>
            this.api.FPDFAnnot_SetAP(this.handle, NORMAL, from),
        );
    }

    /** The string or name under a key. Empty where there is none. */
    text(key: string): string {
        return readString(this.api, (...to) =>
            this.api.FPDFAnnot_GetStringValue(this.handle, key, ...to),
        );
    }

    setText(key: string, text: string): void {
        withString(this.api, text, (from) =>
            this.api.FPDFAnnot_SetStringValue(this.handle, key, from),
        );
    }
}

export function withAnnotations(
    api: Pdfium,
    page: number,
    work: (all: Annotation[]) => void,
): void {
    const handles = Array.from({ length: api.FPDFPage_GetAnnotCount(page) }, (_, index) =>
        api.FPDFPage_GetAnnot(page, index),
    ).filter(Boolean);
    try {
        work(handles.map((handle) => new Annotation(api, handle)));
    } finally {
        handles.forEach((handle) => api.FPDFPage_CloseAnnot(handle));
    }
}
