import { ImageFormat } from '@shopify/react-native-skia';
import { whenPenLifts } from '@/page/paint/slices';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import type { ThemeName } from '@/theme/themeNames';
import type { PageState } from '../database/pages';
import { takingTurns } from '@/page/model/turns';
import { renderPage } from './renderPage';

const PREVIEW_PIXELS = 360;
const QUALITY = 85;

const inTurn = takingTurns();

/** A small picture of the page as a data URI. One is drawn at a time, and never under the pen. */
export function drawPreview(
    { page }: PageState,
    theme: ThemeName,
    signal: AbortSignal,
): Promise<string> {
    return inTurn(async () => {
        await whenPenLifts();
        if (signal.aborted) throw new Error('The preview is no longer wanted');
        const scale = PREVIEW_PIXELS / Math.max(page.width, page.height);
        const image = await renderPage(page, { palette: PAGE_PALETTES[theme], scale, signal });
        const jpeg = image.encodeToBase64(ImageFormat.JPEG, QUALITY);
        image.dispose();
        return `data:image/jpeg;base64,${jpeg}`;
    });
}
