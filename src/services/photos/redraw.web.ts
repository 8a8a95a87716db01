import type { Redraw } from './types';

// expo-image-manipulator resizes pixel by pixel in script here, which freezes the page.
export const redraw: Redraw = async (uri, resize, format, quality) => {
    const upright = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = resize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, width, height);
    upright.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: URL.createObjectURL(blob), width, height };
};
