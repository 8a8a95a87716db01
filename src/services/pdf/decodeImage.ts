import { Skia, type SkImage } from '@shopify/react-native-skia';

/** Decodes now, since Skia would otherwise do so again for each tile that it paints. */
export async function decodeImage(encoded: Uint8Array): Promise<SkImage> {
    const data = Skia.Data.fromBytes(encoded);
    const lazy = Skia.Image.MakeImageFromEncoded(data);
    const surface = lazy && Skia.Surface.Make(lazy.width(), lazy.height());
    try {
        if (!surface) throw new Error('The image can’t be decoded');
        surface.getCanvas().drawImage(lazy, 0, 0);
        return surface.makeImageSnapshot();
    } finally {
        surface?.dispose();
        lazy?.dispose();
        data.dispose();
    }
}
