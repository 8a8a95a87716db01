import type { SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Bounds } from '../model/geometry';
import type { Page } from '../model/page';

/** An image stretched over part of a page. */
export interface Patch {
    readonly image: SkImage;
    readonly bounds: Bounds;
}

/** A cached value that its cache won't dispose of until it is released. */
export interface Lease<T> {
    readonly value: T;
    release(): void;
}

export interface PictureRequest {
    /** The part of the page that will be painted. */
    readonly region: Bounds;
    /** Pixels a point. */
    readonly scale: number;
    readonly signal?: AbortSignal;
}

/** What the painter needs from storage. A picture that can't be drawn rejects with the reason. */
export interface PageAssets {
    /** The print of a PDF page in its own colours: opaque patches that cover the region. */
    print(page: Page, request: PictureRequest): Promise<Lease<readonly Patch[]>>;
    photo(filePath: string): Promise<Lease<SkImage>>;
    /** Fonts that between them can set `text`. */
    fonts(text: string): Promise<SkTypefaceFontProvider>;
}
