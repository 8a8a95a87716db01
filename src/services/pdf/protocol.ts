import type { Bounds } from '@/page/model/geometry';
import type { ScriptFamily } from '@/page/text/scripts';
import type { PrintedWord } from '@/page/tools/snapToWords';

// What the app and the engine say to each other: one request, then its one reply.

export interface PageSize {
    readonly width: number;
    readonly height: number;
}

/** The part `crop` of a page that is `size` pixels in all. */
export interface PageCut {
    readonly pageNumber: number;
    readonly size: PageSize;
    readonly crop: Bounds;
}

export interface Jobs {
    measure: { input: { pageLimit: number; skipsUnits?: boolean }; output: PageSize[] };
    /** The shape of one page, at no particular scale. */
    shape: { input: { pageNumber: number }; output: PageSize };
    /** Gives a PNG or a JPEG. */
    draw: { input: PageCut; output: Uint8Array };
    words: { input: { pageNumber: number; size: PageSize }; output: PrintedWord[] };
    text: { input: { pageNumbers: readonly number[] }; output: string[] };
}
export type JobKind = keyof Jobs;
export type Job<Kind extends JobKind = JobKind> = {
    [K in Kind]: { readonly kind: K } & Jobs[K]['input'];
}[Kind];

/** The bundled fonts that have the names and the widths of PDF's standard faces. */
export const STANDARD_FONTS = [
    'Helvetica',
    'Helvetica-Bold',
    'Helvetica-Oblique',
    'Helvetica-BoldOblique',
    'Times-Roman',
    'Times-Bold',
    'Times-Italic',
    'Times-BoldItalic',
    'Courier',
] as const;
export type StandardFont = (typeof STANDARD_FONTS)[number];
export type FallbackFont = StandardFont | ScriptFamily;

export interface ByteRange {
    readonly start: number;
    readonly length: number;
}

export interface Piece {
    readonly start: number;
    readonly bytes: Uint8Array;
}

export type Request =
    | { type: 'greeting' }
    | { type: 'job'; path: string; size: number; job: Job }
    | { type: 'pieces'; path: string; pieces: Piece[] }
    | { type: 'font'; font: FallbackFont; size: number; piece: Piece };

export type Refusal = 'password' | 'protected' | 'damaged' | 'tooManyPages' | 'pageDamaged';

export type Reply =
    | { type: 'done'; output?: Jobs[JobKind]['output'] }
    /** The job can be asked for again once these have been sent. */
    | { type: 'needs'; ranges: ByteRange[]; fonts: FallbackFont[] }
    | { type: 'refused'; refusal: Refusal }
    | { type: 'crashed' };

/** A running engine, in a worker or a web view. */
export interface Link {
    /** Replies `crashed` if the engine dies first. A hung engine never replies. */
    send(request: Request): Promise<Reply>;
    stop(): void;
}
