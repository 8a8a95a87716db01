import type { SkImage } from '@shopify/react-native-skia';
import type { Page } from '@/page/model/page';
import { CACHE_BUDGETS, ImageCache } from '@/page/paint/ImageCache';
import type { Lease } from '@/page/paint/pictures';
import { cachePath } from '@/services/files';
import { fileName } from '@/services/files/paths';
import { nameOfCut } from './cuts';
import { decodeImage } from './decodeImage';
import { DiskCache } from './DiskCache';
import type { PageCut } from './protocol';
import type { JobOptions } from './Rasteriser';
import { SharedWork } from './SharedWork';
import { filePathOf, rasteriser } from './sharedRasteriser';

const DISK_BUDGET = 128 * 1024 * 1024;

const inMemory = new ImageCache(CACHE_BUDGETS.print);
const onDisk = new DiskCache(cachePath('pdfs'), DISK_BUDGET);
const loading = new SharedWork<Lease<SkImage>>((lease) => lease.release());
const drawing = new SharedWork<Uint8Array>(() => undefined);

/** A file's images are in the folder `cachePath(filePath)`, which the media sweep removes with it. */
const diskKey = (filePath: string, cut: PageCut): string =>
    `${fileName(filePath)}/${nameOfCut(cut)}`;

function drawAndStore(filePath: string, cut: PageCut, options: JobOptions): Promise<Uint8Array> {
    const key = diskKey(filePath, cut);
    const draw = async (signal: AbortSignal): Promise<Uint8Array> => {
        const drawn = await rasteriser.run(
            filePath,
            { kind: 'draw', ...cut },
            { ...options, signal },
        );
        // A full disk costs only the time to draw the page again.
        onDisk.put(key, drawn).catch(() => undefined);
        return drawn;
    };
    return drawing.join(key, draw, (drawn) => drawn, options.signal);
}

async function loadCut(page: Page, cut: PageCut, signal: AbortSignal): Promise<SkImage> {
    const filePath = await filePathOf(page);
    const stored = await onDisk.get(diskKey(filePath, cut));
    const image = stored && (await decodeImage(stored).catch(() => null));
    return image ?? decodeImage(await drawAndStore(filePath, cut, { urgency: 'soon', signal }));
}

/** A cut's image from memory, or else from the disk, or else from the rasteriser. */
export async function leaseCut(
    page: Page,
    cut: PageCut,
    signal?: AbortSignal,
): Promise<Lease<SkImage>> {
    const key = `${page.pdfPageRef!.pdfId}/${nameOfCut(cut)}`;
    const load = async (shared: AbortSignal): Promise<Lease<SkImage>> =>
        inMemory.add(key, await loadCut(page, cut, shared));
    return inMemory.lease(key) ?? loading.join(key, load, () => inMemory.lease(key)!, signal);
}

/** Gets a cut's image onto the disk, once the rasteriser has nothing more pressing. */
export async function prepareCut(page: Page, cut: PageCut, signal: AbortSignal): Promise<void> {
    const filePath = await filePathOf(page);
    if (await onDisk.has(diskKey(filePath, cut))) return;
    await drawAndStore(filePath, cut, { urgency: 'idle', signal });
}
