import type { SkImage } from '@shopify/react-native-skia';
import type { Page } from '@/page/model/page';
import { CACHE_BUDGETS, ImageCache } from '@/page/paint/ImageCache';
import type { Lease, PageAssets } from '@/page/paint/pictures';
import { cachePath } from '@/services/files';
import { boundsOfCut, cutsCovering, nameOfCut } from './cuts';
import { decodeImage } from './decodeImage';
import { DiskCache } from './DiskCache';
import type { PageCut } from './protocol';
import { SharedWork } from './SharedWork';
import { filePathOf, rasteriser } from './sharedRasteriser';
import { loadWords } from './words';

const DISK_BUDGET = 128 * 1024 * 1024;

const inMemory = new ImageCache(CACHE_BUDGETS.print);
// A file's images are in the folder `cachePath(filePath)`, which the media sweep removes with it.
const onDisk = new DiskCache(cachePath('pdfs'), DISK_BUDGET);
const loading = new SharedWork<Lease<SkImage>>((lease) => lease.release());

async function loadCut(page: Page, cut: PageCut, signal: AbortSignal): Promise<SkImage> {
    const filePath = await filePathOf(page);
    const key = `${filePath.split('/').pop()}/${nameOfCut(cut)}`;
    const stored = await onDisk.get(key);
    const image = stored && (await decodeImage(stored).catch(() => null));
    if (image) return image;

    const drawn = await rasteriser.run(
        filePath,
        { kind: 'draw', ...cut },
        { urgency: 'soon', signal },
    );
    // A full disk costs only the time to draw the page again.
    onDisk.put(key, drawn).catch(() => undefined);
    return decodeImage(drawn);
}

async function leaseCut(page: Page, cut: PageCut, signal?: AbortSignal): Promise<Lease<SkImage>> {
    const key = `${page.pdfPageRef!.pdfId}/${nameOfCut(cut)}`;
    const load = async (shared: AbortSignal): Promise<Lease<SkImage>> =>
        inMemory.add(key, await loadCut(page, cut, shared));
    return inMemory.lease(key) ?? loading.join(key, load, () => inMemory.lease(key)!, signal);
}

export const loadPrint: PageAssets['print'] = async (page, { region, scale, signal }) => {
    const cuts = cutsCovering(page, page.pdfPageRef!.pageNumber, region, scale);
    const leases: Lease<SkImage>[] = [];
    const release = (): void => leases.forEach((lease) => lease.release());
    try {
        for (const cut of cuts) leases.push(await leaseCut(page, cut, signal));
    } catch (error) {
        release();
        throw error;
    }
    // Only a page that is on screen is asked for in parts, and a highlight may soon be drawn on it.
    if (region.right < page.width || region.bottom < page.height) void loadWords(page);
    const value = cuts.map((cut, i) => ({
        image: leases[i]!.value,
        bounds: boundsOfCut(cut, scale),
    }));
    return { value, release };
};
