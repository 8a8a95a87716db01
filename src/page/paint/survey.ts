import {
    AlphaType,
    ColorType,
    FilterMode,
    MipmapMode,
    Skia,
    type SkCanvas,
    type SkImage,
    type SkPaint,
} from '@shopify/react-native-skia';
import type { PagePalette } from '@/theme/pagePalette';
import type { PageContent } from '../model/content';
import { boundsOfFrame, boundsOfSize, rectOf, type Bounds } from '../model/geometry';
import type { Page } from '../model/page';
import { TONE_GRID, type ToneMap } from './marks';
import type { PageAssets, Patch } from './pictures';
import { makeBitmap } from './skia';

export interface Look {
    readonly palette: PagePalette;
    readonly keepsPdfColours: boolean;
}

export interface Subject {
    readonly page: Page;
    readonly content: PageContent;
    readonly look: Look;
}

/** What has to be known of a page's pictures before its colours can be chosen. */
export interface Survey {
    readonly tones: ToneMap;
    /** The colour matrix that puts the PDF's print into the theme, if it needs one. */
    readonly printMatrix: number[] | null;
}

const OVERVIEW_PIXELS = 512;
const LUMA = [0.2126, 0.7152, 0.0722];
// Below this, light ink has more contrast than dark.
const DARK_BELOW = 0.45 * 255;

/** The scale at which the whole page is one small picture. */
export function overviewScale(page: Page): number {
    return OVERVIEW_PIXELS / Math.max(page.width, page.height);
}

export function paintPatch(
    canvas: SkCanvas,
    { image, bounds }: Patch,
    paint: SkPaint | null = null,
): void {
    const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
    canvas.drawImageRectOptions(
        image,
        whole,
        rectOf(bounds),
        FilterMode.Linear,
        MipmapMode.Nearest,
        paint,
    );
}

export function photosOf(content: PageContent): { filePath: string; bounds: Bounds }[] {
    return content.elements.flatMap((element) =>
        element.type === 'image'
            ? [{ filePath: element.payload.filePath, bounds: boundsOfFrame(element.frame) }]
            : [],
    );
}

function toneCells(patches: readonly Patch[], area: Bounds): string {
    const bitmap = makeBitmap(TONE_GRID, TONE_GRID);
    bitmap.canvas.clear(Skia.Color('white'));
    bitmap.canvas.scale(TONE_GRID / (area.right - area.left), TONE_GRID / (area.bottom - area.top));
    bitmap.canvas.translate(-area.left, -area.top);
    for (const patch of patches) paintPatch(bitmap.canvas, patch);
    const image = bitmap.snapshot();
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = image.readPixels(0, 0, { width: TONE_GRID, height: TONE_GRID, ...format })!;
    image.dispose();
    bitmap.dispose();
    return Array.from({ length: TONE_GRID ** 2 }, (_, cell) => {
        const luma = LUMA.reduce(
            (sum, weight, channel) => sum + weight * pixels[cell * 4 + channel]!,
            0,
        );
        return luma < DARK_BELOW ? 'd' : 'l';
    }).join('');
}

/** White becomes the paper. On dark paper lightness is mirrored, and hues are kept. */
function themeMatrix({ tone, paper, marks }: PagePalette): number[] {
    const white = Skia.Color(paper);
    const black = Skia.Color(tone === 'dark' ? marks.dark['ink-dark'] : 'black');
    const rows = [0, 1, 2].flatMap((row) => {
        const span = Math.abs(white[row]! - black[row]!);
        const weights = LUMA.map(
            (luma, column) => span * (Number(row === column) - (tone === 'dark' ? 2 * luma : 0)),
        );
        return [...weights, 0, black[row]!];
    });
    return [...rows, 0, 0, 0, 1, 0];
}

const cellsOfPhotos = new WeakMap<SkImage, string>();

export async function surveyPage(
    { page, content, look }: Subject,
    assets: PageAssets,
    signal?: AbortSignal,
): Promise<Survey> {
    const { palette } = look;
    const pictures: ToneMap['pictures'][number][] = [];
    let printMatrix: number[] | null = null;

    if (page.pdfPageRef) {
        const bounds = boundsOfSize(page);
        const print = await assets.print(page, {
            region: bounds,
            scale: overviewScale(page),
            signal,
        });
        let cells = toneCells(print.value, bounds);
        print.release();
        const isLight = cells.replace(/d/g, '').length > cells.length / 2;
        if (isLight && !look.keepsPdfColours && palette.paper !== '#FFFFFF') {
            printMatrix = themeMatrix(palette);
            if (palette.tone === 'dark')
                cells = cells.replace(/./g, (cell) => (cell === 'l' ? 'd' : 'l'));
        }
        if (print.value.length > 0) pictures.push({ bounds, cells });
    }
    for (const { filePath, bounds } of photosOf(content)) {
        const { value: image, release } = await assets.photo(filePath);
        if (!cellsOfPhotos.has(image))
            cellsOfPhotos.set(image, toneCells([{ image, bounds }], bounds));
        release();
        pictures.unshift({ bounds, cells: cellsOfPhotos.get(image)! });
    }
    return { tones: { paper: palette.tone, pictures }, printMatrix };
}
