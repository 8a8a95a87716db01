import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { ImageFormat } from '@shopify/react-native-skia';
import { printToFileAsync } from 'expo-print';
import { childPath, readFile, takeIn, withTempFolder } from '@/services/files';
import { sheetsHtml } from './sheetsHtml';
import { JPEG_QUALITY, PAGES_PER_BATCH, SHEET, type Printer } from './types';

/** A batch crosses to a web view as one string, and eight pages of photos would be too long a one. */
const CHARACTERS_PER_BATCH = 3 * 2 ** 20;

function printHtml(html: string): Promise<PDFDocument> {
    return withTempFolder(async (folder) => {
        const { uri } = await printToFileAsync({ html, ...SHEET });
        const printed = childPath(folder, 'batch.pdf');
        await takeIn(uri, printed);
        return PDFDocument.load(await readFile(printed), { parseSpeed: ParseSpeeds.Fastest });
    });
}

export function openPrinter(): Printer {
    const jpegs: string[] = [];
    return {
        async add(image) {
            jpegs.push(image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY));
        },
        isFull: () =>
            jpegs.length >= PAGES_PER_BATCH ||
            jpegs.reduce((total, jpeg) => total + jpeg.length, 0) >= CHARACTERS_PER_BATCH,
        print: () => printHtml(sheetsHtml(jpegs.splice(0))),
    };
}
