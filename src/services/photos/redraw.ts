import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Redraw } from './types';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const redraw: Redraw = async (uri, resize, format, compress) => {
    const context = ImageManipulator.manipulate(uri);
    const held: { release(): void }[] = [context];
    try {
        // The picker's size ignores EXIF on some phones; the rendered image's is upright.
        const upright = await context.renderAsync();
        held.push(upright);
        const resized = await context.resize(resize(upright)).renderAsync();
        held.push(resized);
        return await resized.saveAsync({ format: FORMATS[format], compress });
    } finally {
        for (const each of held) each.release();
    }
};
