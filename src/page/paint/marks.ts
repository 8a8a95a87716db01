import { BlendMode, Skia, type SkColor } from '@shopify/react-native-skia';
import type { PagePalette, Tone } from '@/theme/pagePalette';
import { contains, type Bounds, type Point } from '../model/geometry';
import type { Nib } from '../model/stroke';

/**
 * How the layer of highlights meets the page. Hard light multiplies by twice a colour below the
 * middle, and screens with one above it, so one layer serves light and dark grounds together.
 */
export const HIGHLIGHT_BLEND = BlendMode.HardLight;

export const TONE_GRID = 32;

/** Where a page is light and where dark, as shown. */
export interface ToneMap {
    readonly paper: Tone;
    /** Pictures, topmost first. `cells` has an `l` or a `d` for each cell of a square grid. */
    readonly pictures: readonly { readonly bounds: Bounds; readonly cells: string }[];
}

export function toneAt(tones: ToneMap, at: Point): Tone {
    'worklet';
    const picture = tones.pictures.find(({ bounds }) => contains(bounds, at));
    if (!picture) return tones.paper;
    const { left, top, right, bottom } = picture.bounds;
    const column = Math.min(
        TONE_GRID - 1,
        Math.floor((TONE_GRID * (at.x - left)) / (right - left)),
    );
    const row = Math.min(TONE_GRID - 1, Math.floor((TONE_GRID * (at.y - top)) / (bottom - top)));
    return picture.cells[row * TONE_GRID + column] === 'd' ? 'dark' : 'light';
}

/** The opaque colour that a stroke is painted with in its layer. */
export function layerColour(palette: PagePalette, nib: Nib, tone: Tone): SkColor {
    'worklet';
    const colour = Skia.Color(palette.marks[tone][nib.colourToken]);
    if (nib.tool === 'pen') return colour;
    const floor = tone === 'dark' ? 0.5 : 0;
    // Whole bytes, so that the live stroke and its tile don't round differently.
    const halved = (channel: number): number => Math.round(255 * (floor + channel / 2)) / 255;
    return colour.map((channel, index) => (index === 3 ? 1 : halved(channel)));
}
