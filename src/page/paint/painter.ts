import { Skia, type SkImage } from '@shopify/react-native-skia';
import { boundsOfSize } from '../model/geometry';
import { BITMAP_CAP } from './ImageCache';
import { LAYERS, withLayer } from './layers';
import { HIGHLIGHT_BLEND } from './marks';
import type { PageAssets } from './pictures';
import { makeBitmap } from './skia';
import { runSliced } from './slices';
import { surveyPage, type Subject } from './survey';

/** Paints a whole page into one image, from the same layers as the screen's tiles. */
export async function paintPage(
    subject: Subject,
    assets: PageAssets,
    wantedScale: number,
    signal?: AbortSignal,
): Promise<SkImage> {
    const { page, look } = subject;
    const scale = Math.min(wantedScale, BITMAP_CAP / Math.max(page.width, page.height));
    const scene = { ...subject, ...(await surveyPage(subject, assets, signal)) };
    const request = { region: boundsOfSize(page), scale, signal };
    const pixels = (points: number): number => Math.max(1, Math.round(points * scale));
    const bitmap = makeBitmap(pixels(page.width), pixels(page.height));
    const blend = Skia.Paint();
    blend.setBlendMode(HIGHLIGHT_BLEND);
    try {
        const { canvas } = bitmap;
        canvas.clear(Skia.Color(look.palette.paper));
        canvas.scale(scale, scale);
        for (const layer of LAYERS) {
            await withLayer(layer, scene, assets, request, async (painting) => {
                if (!painting) return;
                if (layer === 'highlights') canvas.saveLayer(blend);
                else canvas.save();
                await runSliced(painting(canvas), signal);
                canvas.restore();
            });
        }
        return bitmap.snapshot();
    } finally {
        blend.dispose();
        bitmap.dispose();
    }
}
