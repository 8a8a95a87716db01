import { Asset } from 'expo-asset';
import type { Page } from '@/page/model/page';
import { pdfFileOf } from '@/services/database/pdfs';
import { fileSize, mediaPath, openFile } from '@/services/files';
import { FONT_FILES } from './fontFiles';
import { startLink } from './link/startLink';
import { PdfError } from './PdfError';
import { Rasteriser } from './Rasteriser';
import { readAsset } from './readAsset';

/** The app's one rasteriser. A file is named by the path that its row holds. */
export const rasteriser = new Rasteriser(startLink, {
    open: async (path) => ((await fileSize(mediaPath(path))) ? openFile(mediaPath(path)) : null),
    font: (font) => readAsset(Asset.fromModule(FONT_FILES[font])),
});

export async function filePathOf(page: Page): Promise<string> {
    const file = await pdfFileOf(page.pdfPageRef!.pdfId);
    if (!file) throw new PdfError('missing');
    return file.filePath;
}
