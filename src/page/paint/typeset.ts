import type { SkCanvas, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { InkToken } from '@/theme/pagePalette';
import type { PageContent } from '../model/content';
import type { Change } from '../model/edit';
import { elementBounds } from '../model/element';
import { boundsOfSize, type Bounds, type Point } from '../model/geometry';
import type { Page } from '../model/page';

// PENDING
export interface TypesetScene {
    readonly page: Page;
    readonly content: PageContent;
    /** Null when the page has no text. */
    readonly fonts: SkTypefaceFontProvider | null;
    /** The token's colour on the ground at a place. */
    inkAt(token: InkToken, at: Point): string;
}

/** Paints the shapes, tables, text boxes and typed lines within `region`. */
export function paintTypeset(_canvas: SkCanvas, _scene: TypesetScene, _region: Bounds): void {}

/** The part of the page that looks different after the change. */
export function typesetDamage(change: Change<'element' | 'line'>, page: Page): Bounds[] {
    if (change.kind === 'line') return [boundsOfSize(page)];
    return [change.before, change.after].flatMap((element) =>
        element ? [elementBounds(element)] : [],
    );
}
