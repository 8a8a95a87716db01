import {
    ClipOp,
    FilterMode,
    MipmapMode,
    PaintStyle,
    Skia,
    type SkCanvas,
    type SkPaint,
} from '@shopify/react-native-skia';
import type { PagePalette } from '@/theme/pagePalette';
import {
    boundsOfSize,
    inflate,
    overlaps,
    rectOf,
    type Bounds,
    type Point,
} from '../model/geometry';
import { HIGHLIGHT_BLEND } from '../paint/marks';
import type { Piece, Sheet } from '../paint/PageTiles';
import { buildRuns, type LiveStroke } from './liveStroke';
import { indexAt, partIn, place, type Viewport } from './viewport';

export interface Ring extends Point {
    readonly radius: number;
}

export interface Frame {
    readonly viewport: Viewport;
    readonly palette: PagePalette;
    readonly sheets: Readonly<Record<string, Sheet | null | undefined>>;
    readonly live: readonly LiveStroke[];
    readonly ring: Ring | null;
}

function drawPieces(
    canvas: SkCanvas,
    pieces: readonly Piece[],
    region: Bounds,
    // Native Skia throws on an undefined paint.
    paint: SkPaint | null = null,
): void {
    'worklet';
    for (const { image, source, bounds } of pieces) {
        if (!overlaps(bounds, region)) continue;
        canvas.drawImageRectOptions(
            image,
            rectOf(source),
            rectOf(bounds),
            FilterMode.Linear,
            MipmapMode.None,
            paint,
        );
    }
}

function drawLive(
    canvas: SkCanvas,
    strokes: readonly LiveStroke[],
    region: Bounds,
    paint: SkPaint,
): void {
    'worklet';
    for (const stroke of strokes) {
        buildRuns(stroke);
        paint.setColor(stroke.colour);
        const reach = inflate(region, 1 / stroke.scale);
        for (const run of stroke.runs)
            if (overlaps(run.bounds, reach)) run.polygon.fill(canvas, paint);
    }
}

/** Stacks each page's cached layers and live strokes, within an area of the screen. */
export function composite(canvas: SkCanvas, frame: Frame, area: Bounds): void {
    'worklet';
    const { viewport, palette, ring } = frame;
    const paint = Skia.Paint();
    const blend = Skia.Paint();
    blend.setAntiAlias(false);
    blend.setBlendMode(HIGHLIGHT_BLEND);
    canvas.clear(Skia.Color(palette.desk));

    for (let i = indexAt(viewport, area.top); i <= indexAt(viewport, area.bottom); i++) {
        const slot = viewport.slots[i]!;
        const region = partIn(viewport, slot, area);
        if (!region) continue;
        const { x, y, zoom } = place(viewport, slot);
        const sheet = frame.sheets[slot.id];
        const live = frame.live.filter((stroke) => stroke.pageId === slot.id);
        const liveHighlights = live.filter((stroke) => stroke.nib.tool === 'highlighter');
        canvas.save();
        canvas.translate(x, y);
        canvas.scale(zoom, zoom);
        canvas.clipRect(rectOf(boundsOfSize(slot)), ClipOp.Intersect, false);
        canvas.clear(Skia.Color(palette.paper));
        drawPieces(canvas, sheet?.ground ?? [], region);
        if (liveHighlights.length === 0) {
            drawPieces(canvas, sheet?.highlights ?? [], region, blend);
        } else {
            canvas.saveLayer(blend);
            drawPieces(canvas, sheet?.highlights ?? [], region);
            drawLive(canvas, liveHighlights, region, paint);
            canvas.restore();
        }
        drawPieces(canvas, sheet?.ink ?? [], region);
        drawLive(
            canvas,
            live.filter((stroke) => stroke.nib.tool === 'pen'),
            region,
            paint,
        );
        canvas.restore();
    }

    if (ring) {
        // Mid grey, which shows on any ground.
        paint.setColor(Skia.Color('gray'));
        paint.setStyle(PaintStyle.Stroke);
        paint.setStrokeWidth(1.5);
        canvas.drawCircle(ring.x, ring.y, ring.radius, paint);
    }
    paint.dispose();
    blend.dispose();
}
