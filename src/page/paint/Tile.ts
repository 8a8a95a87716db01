import { BlendMode, ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { EMPTY_CONTENT } from '../model/content';
import { inflate, intersection, overlaps, rectOf, union, type Bounds } from '../model/geometry';
import type { Page } from '../model/page';
import type { Stroke } from '../model/stroke';
import { withLayer, type Layer, type Scene } from './layers';
import type { PageAssets } from './pictures';
import { makeBitmap } from './skia';
import { runSliced } from './slices';

export const TILE_PIXELS = 512;

export interface Job {
    readonly signal: AbortSignal;
    /** Whether the tile is out of view, and so gives way to the pen. */
    readonly canWait: () => boolean;
}

export interface Failure {
    readonly cause: unknown;
}

/** Skia would otherwise blend pixel by pixel, which takes a fifth of a part-eraser move. */
function copyOnto(canvas: SkCanvas, image: SkImage): void {
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);
    canvas.drawImage(image, 0, 0, paint);
    paint.dispose();
}

/** One square of one layer of a page, at one scale in pixels a point. */
export class Tile {
    readonly bounds: Bounds;
    readonly fullBytes: number;
    /** Null while nothing is on it. */
    image: SkImage | null = null;
    isPainted = false;
    /** Set while it is being painted. */
    job: AbortController | null = null;
    /** Why its last painting left something out. */
    failure: Failure | null = null;
    private readonly pixels: Bounds;
    private damage: Bounds | null;
    /** New topmost strokes, which need only be painted over what is there. */
    private appended: Stroke[] = [];

    constructor(
        page: Page,
        readonly layer: Layer,
        readonly scale: number,
        column: number,
        row: number,
    ) {
        const left = column * TILE_PIXELS;
        const top = row * TILE_PIXELS;
        const right = Math.min(left + TILE_PIXELS, Math.ceil(page.width * scale));
        const bottom = Math.min(top + TILE_PIXELS, Math.ceil(page.height * scale));
        this.pixels = { left, top, right, bottom };
        this.bounds = {
            left: left / scale,
            top: top / scale,
            right: right / scale,
            bottom: bottom / scale,
        };
        this.fullBytes = (right - left) * (bottom - top) * 4;
        this.damage = this.bounds;
    }

    get isStale(): boolean {
        return this.damage !== null || this.appended.length > 0;
    }

    /** Holds every pixel that the next repaint can change. */
    get staleBounds(): Bounds {
        const stale = this.appended.reduce((all, stroke) => union(all, stroke.bounds), this.damage);
        return stale ?? this.bounds;
    }

    /** Leaves the tile as it is after a failure, until something spoils it again. */
    giveUp(): void {
        this.damage = null;
        this.appended = [];
    }

    get bytes(): number {
        return this.image ? this.fullBytes : 0;
    }

    spoil(bounds: Bounds): void {
        const part = intersection(inflate(bounds, 2 / this.scale), this.bounds);
        if (part) this.damage = union(this.damage, part);
    }

    append(stroke: Stroke): void {
        if (overlaps(inflate(stroke.bounds, 2 / this.scale), this.bounds))
            this.appended.push(stroke);
    }

    /** Brings the tile up to `scene`. Resolves with the image that it no longer shows. */
    async repaint(
        scene: Scene,
        assets: PageAssets,
        { signal, canWait }: Job,
    ): Promise<SkImage | null> {
        const { appended, scale, pixels } = this;
        if (!this.isPainted) this.damage = this.bounds;
        if (this.damage) for (const stroke of appended) this.spoil(stroke.bounds);
        const clip = this.damage && {
            left: Math.max(pixels.left, Math.floor(this.damage.left * scale)),
            top: Math.max(pixels.top, Math.floor(this.damage.top * scale)),
            right: Math.min(pixels.right, Math.ceil(this.damage.right * scale)),
            bottom: Math.min(pixels.bottom, Math.ceil(this.damage.bottom * scale)),
        };
        const region = this.damage ?? this.bounds;
        this.damage = null;
        this.appended = [];

        const shown = clip ? scene : { ...scene, content: { ...EMPTY_CONTENT, strokes: appended } };
        const request = {
            region: this.layer === 'ground' ? this.bounds : inflate(region, 1 / scale),
            scale,
            signal,
        };
        const image = await withLayer(this.layer, shown, assets, request, async (painting) => {
            if (signal.aborted || (!painting && !this.image)) return null;
            const { width, height } = rectOf(pixels);
            const bitmap = makeBitmap(width, height);
            try {
                const { canvas } = bitmap;
                if (this.image) copyOnto(canvas, this.image);
                canvas.translate(-pixels.left, -pixels.top);
                if (clip) {
                    canvas.clipRect(rectOf(clip), ClipOp.Intersect, false);
                    canvas.clear(Skia.Color('transparent'));
                }
                canvas.scale(scale, scale);
                if (painting) await runSliced(painting(canvas), signal, canWait);
                return bitmap.snapshot();
            } finally {
                bitmap.dispose();
            }
        });
        if (signal.aborted) return image;
        const replaced = this.image;
        this.image = image;
        this.isPainted = true;
        return replaced;
    }
}
