import type { SkImage } from '@shopify/react-native-skia';
import type { Bounds } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import { forgivingAssets } from './forgivingAssets';
import type { PageTiles } from './PageTiles';
import type { PageAssets } from './pictures';
import { whenSliceHasRoom } from './slices';
import { surveyPage, type Look } from './survey';
import type { Job, Tile } from './Tile';

/** What tiles are painted from. It is read as late as can be, since it changes meanwhile. */
export interface TileSource {
    readonly document: NoteDocument;
    readonly assets: PageAssets;
    look: Look;
    concealed: ReadonlySet<string>;
}

async function resurvey(owner: PageTiles, source: TileSource): Promise<void> {
    const content = await source.document.load(owner.page.id);
    // The ground's tiles ask for the same pictures, and report those that fail.
    const assets = forgivingAssets(source.assets, () => undefined);
    owner.adopt(await surveyPage({ page: owner.page, content, look: source.look }, assets));
}

/** Repaints a stale tile, and notes any failure on it. Null if nothing was painted. */
export async function refreshTile(
    tile: Tile,
    owner: PageTiles,
    source: TileSource,
    job: Job,
): Promise<{ changed: Bounds; replaced: SkImage | null } | null> {
    const { document } = source;
    const pageId = owner.page.id;
    let failure: Tile['failure'] = null;
    try {
        await document.load(pageId);
        owner.surveyed ??= resurvey(owner, source);
        if (tile.layer === 'ground' || !owner.page.pdfPageRef) await owner.surveyed;
        await whenSliceHasRoom();
        const content = await document.load(pageId);
        const scene = {
            page: owner.page,
            content: document.contentOf(pageId) ?? content,
            look: source.look,
            concealed: source.concealed,
            ...owner.survey,
        };
        if (tile.failure) tile.spoil(tile.bounds);
        const changed = tile.isPainted ? tile.staleBounds : tile.bounds;
        const assets = forgivingAssets(source.assets, (cause) => (failure = { cause }));
        return { changed, replaced: await tile.repaint(scene, assets, job) };
    } catch (cause) {
        tile.giveUp();
        failure = { cause };
        return null;
    } finally {
        tile.failure = failure;
        if (!failure) owner.retryFailed(tile.layer);
    }
}
