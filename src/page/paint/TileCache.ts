import type { SkImage } from '@shopify/react-native-skia';
import { pageIdOf, type Edit } from '../model/edit';
import type { Bounds } from '../model/geometry';
import { plainTones } from './grounds';
import { CACHE_BUDGETS } from './ImageCache';
import { LAYERS } from './layers';
import type { ToneMap } from './marks';
import { PageTiles, type Sheet } from './PageTiles';
import { refreshTile, type TileSource } from './refreshTile';
import { isPenDown } from './slices';
import type { Look } from './survey';
import type { Failure } from './Tile';
import { planTiles, type Demand, type Wanted } from './tilePlan';

export interface TileUpdate {
    /** By page id. Null for a page that has left the cache. */
    readonly sheets: Readonly<Record<string, Sheet | null>>;
    /** Images that no sheet uses any more, for the receiver to dispose of. */
    readonly retired: readonly SkImage[];
    /** Where the pages look different. */
    readonly repainted: readonly { readonly pageId: string; readonly bounds: Bounds }[];
    /** Whether all ink and highlights in view are up to date. */
    readonly marksReady: boolean;
}

/** Keeps the tiles in and near the view painted, within a byte budget. */
export class TileCache {
    private readonly pages = new Map<string, PageTiles>();
    private demands: readonly Demand[] = [];
    private zooming = false;
    private wanted: Wanted[] = [];
    private readonly lanes = new Set<string>();
    private readonly changed = new Set<string>();
    private retired: SkImage[] = [];
    private repainted: { pageId: string; bounds: Bounds }[] = [];
    /** The pages that were last reported as failing. */
    private readonly failing = new Set<string>();

    constructor(
        private readonly source: TileSource,
        private readonly publish: (update: TileUpdate) => void,
        private readonly report: (pageId: string, failure: Failure | null) => void,
    ) {}

    get look(): Look {
        return this.source.look;
    }

    get bytes(): number {
        return [...this.pages.values()]
            .flatMap(({ tiles }) => [...tiles.values()])
            .reduce((sum, tile) => sum + tile.bytes, 0);
    }

    /** Whether everything in view is up to date. */
    get isSharp(): boolean {
        return (
            !this.zooming &&
            this.wanted.every(({ tile, visible }) => !visible || (!tile.isStale && !tile.job))
        );
    }

    tonesOf(pageId: string): ToneMap {
        return this.pages.get(pageId)?.survey.tones ?? plainTones(this.look.palette);
    }

    failureOf(pageId: string): Failure | null {
        return this.pages.get(pageId)?.failure ?? null;
    }

    /** While `zooming`, the tiles at hand are stretched and no sharp ones are begun. */
    demand(demands: readonly Demand[], zooming: boolean): void {
        this.demands = demands;
        this.zooming = zooming;
        this.work();
    }

    setLook(look: Look): void {
        const { palette, keepsPdfColours } = this.look;
        if (look.palette === palette && look.keepsPdfColours === keepsPdfColours) return;
        this.source.look = look;
        for (const owner of this.pages.values()) {
            owner.surveyed = undefined;
            owner.spoil(LAYERS);
        }
        this.work();
    }

    conceal(ids: readonly string[]): void {
        const touched = new Set([...this.source.concealed, ...ids].map((id) => id.split('/')[0]));
        this.source.concealed = new Set(ids);
        for (const [pageId, owner] of this.pages) {
            const { lines = [], elements = [] } = this.source.document.contentOf(pageId) ?? {};
            if ([...lines, ...elements].some(({ id }) => touched.has(id))) owner.spoil(['ink']);
        }
        this.work();
    }

    follow(edit: Edit): void {
        const { document, concealed } = this.source;
        for (const change of edit) {
            const pageId = pageIdOf(change);
            this.pages
                .get(pageId)
                ?.follow(change, document.contentOf(pageId)?.strokes.at(-1), concealed);
        }
    }

    /** Starts the most urgent painting, drops what isn't needed, and publishes the result. */
    work(): void {
        this.wanted = planTiles(this.demands, this.ownerOf, this.zooming);
        const isPending = ({ tile }: Wanted): boolean => tile.isStale || tile.job !== null;
        const pendingInView = this.wanted.filter((want) => want.visible && isPending(want));
        this.evict(!this.zooming && pendingInView.length === 0);
        this.reportRecoveries();
        for (const want of this.wanted) {
            if (!want.tile.isStale || want.tile.job) continue;
            if (
                !want.visible &&
                (isPenDown() || pendingInView.some(({ tile }) => tile.layer !== 'ground'))
            )
                break;
            // Pictures have lanes of their own, so that ink never waits for a PDF.
            const lane = `${want.visible} ${want.tile.layer === 'ground'}`;
            if (!this.lanes.has(lane)) void this.paint(want, lane);
        }

        const sheets: Record<string, Sheet | null> = {};
        for (const pageId of this.changed) {
            const demand = this.demands.find((other) => other.pageId === pageId);
            sheets[pageId] = (demand && this.pages.get(pageId)?.sheet(demand.scale)) ?? null;
        }
        const { retired, repainted } = this;
        this.changed.clear();
        this.retired = [];
        this.repainted = [];
        const marksReady =
            !this.zooming && pendingInView.every(({ tile }) => tile.layer === 'ground');
        this.publish({ sheets, retired, repainted, marksReady });
    }

    private readonly ownerOf = (pageId: string): PageTiles | undefined => {
        const page = this.source.document.page(pageId);
        if (page && !this.pages.has(pageId))
            this.pages.set(pageId, new PageTiles(page, plainTones(this.look.palette)));
        return page && this.pages.get(pageId);
    };

    /** Tiles that aren't wanted stand in for missing ones until the view is sharp. */
    private evict(isSharp: boolean): void {
        const wanted = new Set(this.wanted.map(({ tile }) => tile));
        const dropSpares = isSharp || this.bytes > CACHE_BUDGETS.tiles;
        for (const [pageId, owner] of this.pages) {
            const isNear = this.demands.some((demand) => demand.pageId === pageId);
            for (const [key, tile] of owner.tiles) {
                if (wanted.has(tile) || (isNear && !dropSpares && !tile.isStale && !tile.job))
                    continue;
                tile.job?.abort();
                owner.tiles.delete(key);
                if (tile.image) this.retired.push(tile.image);
                if (tile.isPainted) this.changed.add(pageId);
            }
            if (!isNear) this.pages.delete(pageId);
        }
    }

    private async paint({ owner, tile }: Wanted, lane: string): Promise<void> {
        const pageId = owner.page.id;
        tile.job = new AbortController();
        this.lanes.add(lane);
        const { signal } = tile.job;
        const canWait = (): boolean =>
            !this.wanted.some((want) => want.tile === tile && want.visible);
        const outcome = await refreshTile(tile, owner, this.source, { signal, canWait });
        if (outcome) {
            if (outcome.replaced) this.retired.push(outcome.replaced);
            this.repainted.push({ pageId, bounds: outcome.changed });
            this.changed.add(pageId);
        }
        if (tile.failure && !signal.aborted) {
            this.failing.add(pageId);
            this.report(pageId, tile.failure);
        }
        tile.job = null;
        this.lanes.delete(lane);
        this.work();
    }

    private reportRecoveries(): void {
        for (const pageId of this.failing) {
            if (this.failureOf(pageId)) continue;
            this.failing.delete(pageId);
            this.report(pageId, null);
        }
    }
}
