import type { HighlightToken, InkToken } from '@/theme/pagePalette';
import type { Bounds } from './geometry';
import { STRIDE, type Points } from './points';

/** What a stroke is drawn with. `width` is in points. */
export type Nib =
    | { readonly tool: 'pen'; readonly colourToken: InkToken; readonly width: number }
    | {
          readonly tool: 'highlighter';
          readonly colourToken: HighlightToken;
          readonly width: number;
      };

/** The moment of a lecture at which a stroke began, in recorded time. */
export interface AudioMark {
    readonly recordingId: string;
    readonly offsetMs: number;
}

export type Stroke = Nib & {
    readonly id: string;
    readonly pageId: string;
    /** Higher is painted later. Pieces cut from one stroke share its order. */
    readonly order: number;
    readonly points: Points;
    readonly createdAt: number;
    readonly audio: AudioMark | null;
    /** Holds all of the stroke's ink. Derived by `inkBounds`, never stored. */
    readonly bounds: Bounds;
};

const LIGHTEST_PEN = 0.25;
const HEAVIEST_PEN = 0.75;

/** Half the line's width at a pressure. A pen gives its nominal width at 0.5. */
export function radiusAt(nib: Nib, pressure: number): number {
    'worklet';
    if (nib.tool === 'highlighter') return nib.width / 2;
    return nib.width * (LIGHTEST_PEN + (HEAVIEST_PEN - LIGHTEST_PEN) * pressure);
}

export function inkBounds(nib: Nib, points: Points): Bounds {
    'worklet';
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    for (let i = 0; i < points.length; i += STRIDE) {
        const x = points[i]!;
        const y = points[i + 1]!;
        if (x < left) left = x;
        if (x > right) right = x;
        if (y < top) top = y;
        if (y > bottom) bottom = y;
    }
    const reach = radiusAt(nib, 1);
    return { left: left - reach, top: top - reach, right: right + reach, bottom: bottom + reach };
}
