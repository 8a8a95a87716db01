import type { SkImage } from '@shopify/react-native-skia';
import { pageIdOf, type Edit } from '../model/edit';
import type { Bounds } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import { forgivingAssets } from './forgivingAssets';
import { CACHE_BUDGETS } from './ImageCache';
import { LAYERS } from './layers';
import type { ToneMap } from './marks';
import { PageTiles, type Sheet } from './PageTiles';
import type { PageAssets } from './pictures';
import { isPenDown } from './slices';
import { surveyPage, type Look } from './survey';
import type { Tile } from './Tile';

/** A page in or near the view, with its parts that are in view and a scroll away. */
export interface Demand {
    readonly pageId: string;
    readonly scale: number;
    readonly visible: Bounds | null;
    readonly nearby: Bounds | null;
}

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

interface Wanted {
    readonly owner: PageTiles;
    readonly tile: Tile;
    readonly visible: boolean;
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
    private concealed: ReadonlySet<string> = new Set();

    constructor(
        private readonly document: NoteDocument,
        private readonly assets: PageAssets,
        private look: Look,
        private readonly publish: (update: TileUpdate) => void,
        private readonly report: (pageId: string, error: unknown) => void,
    ) {}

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
        return (
            this.pages.get(pageId)?.survey.tones ?? { paper: this.look.palette.tone, pictures: [] }
        );
    }

    /** While `zooming`, the tiles at hand are stretched and no sharp ones are begun. */
    demand(demands: readonly Demand[], zooming: boolean): void {
        this.demands = demands;
        this.zooming = zooming;
        this.work();
    }

    setLook(look: Look): void {
        this.look = look;
        for (const owner of this.pages.values()) {
            owner.surveyed = undefined;
            owner.spoil(LAYERS);
        }
        this.work();
    }

    conceal(ids: readonly string[]): void {
        const touched = new Set([...this.concealed, ...ids].map((id) => id.split('/')[0]));
        this.concealed = new Set(ids);
        for (const [pageId, owner] of this.pages) {
            const { lines = [], elements = [] } = this.document.contentOf(pageId) ?? {};
            if ([...lines, ...elements].some(({ id }) => touched.has(id))) owner.spoil(['ink']);
        }
        this.work();
    }

    follow(edit: Edit): void {
        for (const change of edit) {
            const pageId = pageIdOf(change);
            this.pages
                .get(pageId)
                ?.follow(change, this.document.contentOf(pageId)?.strokes.at(-1), this.concealed);
        }
    }

    /** Starts the most urgent painting, drops what isn't needed, and publishes the result. */
    work(): void {
        this.plan();
        const isPending = ({ tile }: Wanted): boolean => tile.isStale || tile.job !== null;
        const pendingInView = this.wanted.filter((want) => want.visible && isPending(want));
        this.evict(!this.zooming && pendingInView.length === 0);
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

    private plan(): void {
        const visible: Wanted[] = [];
        const overviews: Wanted[] = [];
        const nearby: Wanted[] = [];
        for (const demand of this.demands) {
            const page = this.document.page(demand.pageId);
            if (!page) continue;
            if (!this.pages.has(page.id))
                this.pages.set(page.id, new PageTiles(page, this.look.palette.tone));
            const owner = this.pages.get(page.id)!;
            const sharp = (region: Bounds | null): Tile[] =>
                region && !this.zooming ? owner.covering(region, demand.scale) : [];
            const inView = sharp(demand.visible);
            for (const tile of inView) visible.push({ owner, tile, visible: true });
            for (const tile of owner.overview()) overviews.push({ owner, tile, visible: false });
            for (const tile of sharp(demand.nearby))
                if (!inView.includes(tile)) nearby.push({ owner, tile, visible: false });
        }
        let room = CACHE_BUDGETS.tiles;
        this.wanted = [...visible, ...overviews, ...nearby].filter(
            ({ tile, visible: isVisible }) => {
                room -= tile.isPainted ? tile.bytes : tile.fullBytes;
                return isVisible || room >= 0;
            },
        );
    }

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
        const job = new AbortController();
        const assets = forgivingAssets(this.assets, (error) => this.report(pageId, error));
        tile.job = job;
        this.lanes.add(lane);
        try {
            await this.document.load(pageId);
            owner.surveyed ??= this.resurvey(owner, assets);
            if (tile.layer === 'ground' || !owner.page.pdfPageRef) await owner.surveyed;
            const content = await this.document.load(pageId);
            const scene = {
                page: owner.page,
                content: this.document.contentOf(pageId) ?? content,
                look: this.look,
                concealed: this.concealed,
                ...owner.survey,
            };
            const changed = tile.isPainted ? tile.staleBounds : tile.bounds;
            const replaced = await tile.repaint(scene, assets, job.signal);
            if (replaced) this.retired.push(replaced);
            this.repainted.push({ pageId, bounds: changed });
            this.changed.add(pageId);
        } catch (error) {
            tile.giveUp();
            if (!job.signal.aborted) this.report(pageId, error);
        }
        tile.job = null;
        this.lanes.delete(lane);
        this.work();
    }

    private async resurvey(owner: PageTiles, assets: PageAssets): Promise<void> {
        const content = await this.document.load(owner.page.id);
        const survey = await surveyPage({ page: owner.page, content, look: this.look }, assets);
        if (JSON.stringify(survey) === JSON.stringify(owner.survey)) return;
        if (String(survey.printMatrix) !== String(owner.survey.printMatrix))
            owner.spoil(['ground']);
        owner.survey = survey;
        owner.spoil(['highlights', 'ink']);
    }
}
