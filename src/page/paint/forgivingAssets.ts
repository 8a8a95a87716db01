import { Skia } from '@shopify/react-native-skia';
import type { PageAssets } from './pictures';
import { makeBitmap } from './skia';

/** Assets for the screen, where a picture that can't be drawn costs only itself. */
export function forgivingAssets(assets: PageAssets, report: (error: unknown) => void): PageAssets {
    return {
        fonts: assets.fonts,
        print: (page, request) =>
            assets.print(page, request).catch((error: unknown) => {
                if (request.signal?.aborted) throw error;
                report(error);
                return { value: [], release: () => undefined };
            }),
        photo: (filePath) =>
            assets.photo(filePath).catch((error: unknown) => {
                report(error);
                const bitmap = makeBitmap(1, 1);
                bitmap.canvas.clear(Skia.Color('silver'));
                const blank = bitmap.snapshot();
                bitmap.dispose();
                return { value: blank, release: () => blank.dispose() };
            }),
    };
}
