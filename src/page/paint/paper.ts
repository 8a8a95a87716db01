import type { SkCanvas } from '@shopify/react-native-skia';
import type { PagePalette } from '@/theme/pagePalette';
import type { Bounds } from '../model/geometry';
import type { Page } from '../model/page';

// PENDING
/** Paints the page's lines or dots within `region`, over its paper colour. */
export function paintRuling(
    _canvas: SkCanvas,
    _page: Page,
    _region: Bounds,
    _palette: PagePalette,
): void {}
