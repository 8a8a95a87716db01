import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { ImageFormat } from '@shopify/react-native-skia';
import { printToFileAsync } from 'expo-print';
import { childPath, readFile, takeIn, withTempFolder } from '@/services/files';
import { sheetsHtml } from './sheetsHtml';
import { JPEG_QUALITY, SHEET, type PrintBatch } from './types';

export function startBatch(): PrintBatch {
    const jpegs: string[] = [];
    return {
        async add(image) {
            jpegs.push(image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY));
        },
        print: () =>
            withTempFolder(async (folder) => {
                const { uri } = await printToFileAsync({ html: sheetsHtml(jpegs), ...SHEET });
                const printed = childPath(folder, 'batch.pdf');
                await takeIn(uri, printed);
                return PDFDocument.load(await readFile(printed), {
                    parseSpeed: ParseSpeeds.Fastest,
                });
            }),
    };
}
