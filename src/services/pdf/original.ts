import { boundsOfSize } from '@/page/model/geometry';
import type { PageSize } from './protocol';
import { rasteriser } from './sharedRasteriser';

/** A page as its file has it, as a PNG or JPEG that fits `box`, which is in pixels. */
export async function drawOriginal(
    filePath: string,
    pageNumber: number,
    box: PageSize,
    signal: AbortSignal,
): Promise<Uint8Array> {
    const options = { urgency: 'soon', signal } as const;
    const shape = await rasteriser.run(filePath, { kind: 'shape', pageNumber }, options);
    const scale = Math.min(box.width / shape.width, box.height / shape.height);
    const size = { width: Math.ceil(shape.width * scale), height: Math.ceil(shape.height * scale) };
    const crop = boundsOfSize(size);
    return rasteriser.run(filePath, { kind: 'draw', pageNumber, size, crop }, options);
}
