import { Skia } from '@shopify/react-native-skia';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import { boundsOfSize, inflate } from '../model/geometry';
import { plainTones } from '../paint/grounds';
import { makeBitmap } from '../paint/skia';
import { composite, type Frame } from './composite';
import type { Present } from './messages';

const SIZE = { width: 16, height: 16 };

/** Draws a tiny page and wipes it, so that a screen compiles the shaders that a real one needs. */
export function rehearse(present: Present): void {
    const bitmap = makeBitmap(SIZE.width, SIZE.height);
    const image = bitmap.snapshot();
    const bounds = boundsOfSize(SIZE);
    const palette = PAGE_PALETTES.light;
    const ink = [bounds, inflate(bounds, -1)].map((source) => ({ image, source, bounds }));
    const frame: Frame = {
        viewport: {
            slots: [{ id: 'page', ...SIZE, top: 0, bottom: 1 }],
            size: SIZE,
            pixelRatio: 1,
            view: { x: 0, y: 0, width: SIZE.width / 2 },
        },
        palette,
        sheets: { page: { ground: [], highlights: [], ink, tones: plainTones(palette) } },
        live: [],
        ring: null,
    };
    present(SIZE, bounds, (canvas, area) => composite(canvas, frame, area));
    present(SIZE, bounds, (canvas) => canvas.clear(Skia.Color('transparent')));
    image.dispose();
    bitmap.dispose();
}
