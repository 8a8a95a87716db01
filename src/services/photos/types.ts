import type { Size } from '@/page/model/ruling';

/** Encodes a picture afresh: upright, at the size that `resize` makes of its upright size. */
export type Redraw = (
    uri: string,
    resize: (size: Size) => Size,
    format: 'jpeg' | 'png',
    quality: number,
) => Promise<Size & { uri: string }>;
