import type { SkImage } from '@shopify/react-native-skia';
import type { Page } from '@/page/model/page';
import { paintPage } from '@/page/paint/painter';
import type { PageAssets } from '@/page/paint/pictures';
import type { Subject } from '@/page/paint/survey';
import type { PagePalette } from '@/theme/pagePalette';
import { readContent, readPageState, type Salvage } from '../database/pages';
import { loadFonts } from '../fonts';
import { loadPrint } from '../pdf';
import { loadPhoto } from '../photos';

export const pageAssets: PageAssets = { print: loadPrint, photo: loadPhoto, fonts: loadFonts };

interface RenderOptions {
    readonly palette: PagePalette;
    /** Pixels a point. */
    readonly scale: number;
    readonly signal?: AbortSignal;
}

/** What the painter needs of a stored page. */
export async function readSubject(page: Page, palette: PagePalette): Promise<Salvage<Subject>> {
    const [state, content] = await Promise.all([readPageState(page.id), readContent(page.id)]);
    const look = { palette, keepsPdfColours: state?.keepsPdfColours ?? false };
    return { value: { page, content: content.value, look }, damaged: content.damaged };
}

/** The stored page as one image, which the caller disposes of. Rejects if it can't be drawn. */
export async function renderPage(
    page: Page,
    { palette, scale, signal }: RenderOptions,
): Promise<SkImage> {
    const { value: subject } = await readSubject(page, palette);
    return paintPage(subject, pageAssets, scale, signal);
}
