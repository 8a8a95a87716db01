import type { SkCanvas } from '@shopify/react-native-skia';
import type { PagePalette } from '@/theme/pagePalette';
import { boundsBetween, inflate, overlaps, type Bounds } from '../model/geometry';
import type { Page } from '../model/page';
import { Recent } from '../model/Recent';
import { rulingOf, type Rules } from '../model/ruling';
import { paintOutline } from './outline';

const rulings = new Recent<Rules[]>(12);

/** Paints the page's lines or dots within `region`, over its paper colour. */
export function paintRuling(
    canvas: SkCanvas,
    page: Page,
    region: Bounds,
    palette: PagePalette,
): void {
    const key = `${page.paperStyle} ${page.width} ${page.height}`;
    for (const { thickness, segments } of rulings.get(key, () => rulingOf(page.paperStyle, page))) {
        const reach = inflate(region, thickness);
        const shown = segments.filter(([from, to]) => overlaps(boundsBetween(from, to), reach));
        paintOutline(canvas, shown, thickness, palette.rule);
    }
}
