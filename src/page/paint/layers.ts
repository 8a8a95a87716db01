import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { inflate, overlaps, rectOf } from '../model/geometry';
import { STRIDE } from '../model/points';
import { Recent } from '../model/Recent';
import type { Stroke } from '../model/stroke';
import { strokesNear } from '../model/strokesNear';
import { textOf } from '../text/fonts';
import { layerColour, toneAt } from './marks';
import { paintRuling } from './paper';
import type { PageAssets, Patch, PictureRequest } from './pictures';
import { makePolygon } from './skia';
import { strokeOutline } from './strokeOutline';
import { paintPatch, photosOf, type Subject, type Survey } from './survey';
import type { Polygon } from './types';
import { paintTypeset } from './typeset';

/** Bottom to top. Highlights come before ink, so they can never cover it. */
export const LAYERS = ['ground', 'highlights', 'ink'] as const;
export type Layer = (typeof LAYERS)[number];

export interface Scene extends Subject, Survey {
    readonly concealed?: ReadonlySet<string>;
}

/** Paints in page points. It yields wherever it can be paused. */
export type Painting = (canvas: SkCanvas) => Generator<void>;

const PIXEL_ROWS_PER_STEP = 64;
const FEW_STROKES = 128;

// An eraser has the strokes along its edge repainted move after move.
const recentPolygons = new Recent<Polygon>(FEW_STROKES, (polygon) => polygon.dispose());

function* paintStrokes(
    canvas: SkCanvas,
    scene: Scene,
    strokes: readonly Stroke[],
    scale: number,
): Generator<void> {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    let loaded = '';
    const areFew = strokes.length <= FEW_STROKES;
    try {
        for (const stroke of strokes) {
            const { points } = stroke;
            const tone = toneAt(scene.tones, { x: points[0]!, y: points[1]! });
            if (loaded !== tone + stroke.colourToken)
                paint.setColor(layerColour(scene.look.palette, stroke, tone));
            loaded = tone + stroke.colourToken;
            const make = (): Polygon =>
                makePolygon(strokeOutline(stroke, points, scale, 0, points.length / STRIDE));
            const polygon = areFew ? recentPolygons.get(`${scale} ${stroke.id}`, make) : make();
            polygon.fill(canvas, paint);
            if (!areFew) polygon.dispose();
            yield;
        }
    } finally {
        paint.dispose();
    }
}

function* paintPrint(
    canvas: SkCanvas,
    scene: Scene,
    print: readonly Patch[],
    { region, scale }: PictureRequest,
): Generator<void> {
    const paint = Skia.Paint();
    const filter = scene.printMatrix && Skia.ColorFilter.MakeMatrix(scene.printMatrix);
    paint.setColorFilter(filter);
    try {
        const band = PIXEL_ROWS_PER_STEP / scale;
        for (let top = region.top; top < region.bottom; top += band) {
            canvas.save();
            canvas.clipRect(
                rectOf({ ...region, top, bottom: top + band }),
                ClipOp.Intersect,
                false,
            );
            for (const patch of print) paintPatch(canvas, patch, paint);
            canvas.restore();
            yield;
        }
    } finally {
        paint.dispose();
        filter?.dispose();
    }
}

/**
 * Gathers what one layer needs within the region, and lends the painting to `paintWith`. The painting
 * is null where the layer is empty.
 */
export async function withLayer<T>(
    layer: Layer,
    scene: Scene,
    assets: PageAssets,
    request: PictureRequest,
    paintWith: (painting: Painting | null) => Promise<T>,
): Promise<T> {
    const { page, content, look } = scene;
    const { region, scale } = request;

    if (layer !== 'ground') {
        const tool = layer === 'ink' ? 'pen' : 'highlighter';
        const strokes = strokesNear(content.strokes, inflate(region, 1 / scale)).filter(
            (stroke) => stroke.tool === tool,
        );
        const isTypeset =
            layer === 'ink' &&
            (content.lines.length > 0 || content.elements.some(({ type }) => type !== 'image'));
        if (!isTypeset && strokes.length === 0) return paintWith(null);
        const text = isTypeset ? textOf(content) : '';
        const fonts = text ? await assets.fonts(text) : null;
        return paintWith(function* (canvas) {
            if (isTypeset) paintTypeset(canvas, { ...scene, fonts, palette: look.palette }, region);
            yield* paintStrokes(canvas, scene, strokes, scale);
        });
    }

    const placed = photosOf(content).filter(({ bounds }) => overlaps(bounds, region));
    if (!page.pdfPageRef && page.paperStyle === 'blank' && placed.length === 0)
        return paintWith(null);
    const leases: { release(): void }[] = [];
    try {
        const print = page.pdfPageRef && (await assets.print(page, request));
        if (print) leases.push(print);
        const photos: Patch[] = [];
        for (const { filePath, bounds } of placed) {
            const photo = await assets.photo(filePath);
            leases.push(photo);
            photos.push({ image: photo.value, bounds });
        }
        return await paintWith(function* (canvas) {
            if (print) yield* paintPrint(canvas, scene, print.value, request);
            else paintRuling(canvas, page, region, look.palette);
            for (const photo of photos) yield paintPatch(canvas, photo);
        });
    } finally {
        for (const lease of leases) lease.release();
    }
}
