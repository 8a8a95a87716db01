import { Skia, type SkImage } from '@shopify/react-native-skia';
import { CACHE_BUDGETS, ImageCache } from '@/page/paint/ImageCache';
import type { Lease } from '@/page/paint/pictures';
import { mediaPath, readFile } from '../files';

const photos = new ImageCache(CACHE_BUDGETS.photos);

/** Decodes onto white, so that a transparent diagram stays readable on dark paper. */
function decode(bytes: Uint8Array): SkImage {
    const data = Skia.Data.fromBytes(bytes);
    const encoded = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    const surface = encoded && Skia.Surface.Make(encoded.width(), encoded.height());
    if (!encoded || !surface) throw new Error('The photo is damaged');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(encoded, 0, 0);
    const image = surface.makeImageSnapshot();
    encoded.dispose();
    surface.dispose();
    return image;
}

export async function loadPhoto(filePath: string): Promise<Lease<SkImage>> {
    const cached = photos.lease(filePath);
    if (cached) return cached;
    const bytes = await readFile(mediaPath(filePath));
    // Another tile may have decoded it during the read.
    return photos.lease(filePath) ?? photos.add(filePath, decode(bytes));
}
