import type { Bounds } from '../model/geometry';
import { CACHE_BUDGETS } from './ImageCache';
import type { PageTiles } from './PageTiles';
import type { Tile } from './Tile';

/** A page in or near the view, with its parts that are in view and a scroll away. */
export interface Demand {
    readonly pageId: string;
    readonly scale: number;
    readonly visible: Bounds | null;
    readonly nearby: Bounds | null;
}

export interface Wanted {
    readonly owner: PageTiles;
    readonly tile: Tile;
    readonly visible: boolean;
}

/** The tiles to keep painted, most urgent first: all in view, and others while the budget lasts. */
export function planTiles(
    demands: readonly Demand[],
    ownerOf: (pageId: string) => PageTiles | undefined,
    zooming: boolean,
): Wanted[] {
    const visible: Wanted[] = [];
    const overviews: Wanted[] = [];
    const nearby: Wanted[] = [];
    for (const demand of demands) {
        const owner = ownerOf(demand.pageId);
        if (!owner) continue;
        const sharp = (region: Bounds | null): Tile[] =>
            region && !zooming ? owner.covering(region, demand.scale) : [];
        const inView = sharp(demand.visible);
        for (const tile of inView) visible.push({ owner, tile, visible: true });
        for (const tile of owner.overview()) overviews.push({ owner, tile, visible: false });
        for (const tile of sharp(demand.nearby))
            if (!inView.includes(tile)) nearby.push({ owner, tile, visible: false });
    }
    let room = CACHE_BUDGETS.tiles;
    return [...visible, ...overviews, ...nearby].filter(({ tile, visible: isVisible }) => {
        room -= tile.isPainted ? tile.bytes : tile.fullBytes;
        return isVisible || room >= 0;
    });
}
