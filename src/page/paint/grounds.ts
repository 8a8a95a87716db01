import type { InkToken, PagePalette } from '@/theme/pagePalette';
import { contains, intersection, subtract, type Bounds, type Point } from '../model/geometry';
import { toneAt, type ToneMap } from './marks';

/** A part of a page, and the colour that some ink has there. */
export interface Inking {
    readonly bounds: Bounds;
    readonly colour: string;
}

/** The tones of a page that has no pictures, or whose pictures aren't known yet. */
export function plainTones(palette: PagePalette): ToneMap {
    'worklet';
    return { paper: palette.tone, pictures: [] };
}

/** The token's colour on the ground at a place. */
export function inkAt(palette: PagePalette, tones: ToneMap, token: InkToken, at: Point): string {
    return palette.marks[toneAt(tones, at)][token];
}

/**
 * Divides an area at the edges of its pictures. A part takes its colour from `start` if it holds it,
 * and otherwise from its own middle.
 */
export function inkOver(
    palette: PagePalette,
    tones: ToneMap,
    token: InkToken,
    area: Bounds,
    start: Point,
): Inking[] {
    const covered: Bounds[] = [];
    let bare = [area];
    for (const picture of tones.pictures) {
        covered.push(...bare.flatMap((part) => intersection(part, picture.bounds) ?? []));
        bare = bare.flatMap((part) => subtract(part, picture.bounds));
    }
    const parts = [...covered, ...bare].map((bounds) => {
        const middle = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
        const colour = inkAt(palette, tones, token, contains(bounds, start) ? start : middle);
        return { bounds, colour };
    });
    const { colour } = parts[0]!;
    return parts.every((part) => part.colour === colour) ? [{ bounds: area, colour }] : parts;
}
