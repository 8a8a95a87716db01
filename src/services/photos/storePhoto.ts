import { newId } from '@/page/model/ids';
import type { Size } from '@/page/model/ruling';
import { mediaPath, releasePicked, releaseUri, takeIn } from '../files';
import { NotAPictureError, type PickedPhoto } from './pickPhoto';
import { redraw } from './redraw';

/** In pixels. A photo across an A4 page then has about 250 dpi. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.88;
const MAY_BE_TRANSPARENT = /\.(png|gif|webp|svg|avif)$/i;

export interface StoredPhoto extends Size {
    readonly filePath: string;
}

function shrink({ width, height }: Size): Size {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}

/** Keeps an upright copy of modest size, without the original's location or other metadata. */
export async function storePhoto(picked: PickedPhoto): Promise<StoredPhoto> {
    const format = MAY_BE_TRANSPARENT.test(picked.name) ? 'png' : 'jpeg';
    const { uri, width, height } = await redraw(picked.uri, shrink, format, JPEG_QUALITY)
        .catch((cause) => {
            throw new NotAPictureError('The file could not be decoded', { cause });
        })
        .finally(() => releasePicked(picked.uri));
    const filePath = `photos/${newId()}.${format}`;
    await takeIn(uri, mediaPath(filePath)).finally(() => releaseUri(uri));
    return { filePath, width, height };
}
