// On the web expo-print only opens the print dialog, so pdf-lib lays out the same sheets.
import { PDFDocument } from '@cantoo/pdf-lib';
import { jpegEncoder } from './jpegEncoder.web';
import { PAGES_PER_BATCH, SHEET, SQUARE, type Printer } from './types';

export function openPrinter(): Printer {
    const encode = jpegEncoder();
    const jpegs: Promise<ArrayBuffer>[] = [];
    let encoding: Promise<unknown> | undefined;
    return {
        // Each page is encoded while the next is drawn.
        async add(image) {
            await encoding;
            const jpeg = encode(image);
            jpegs.push(jpeg);
            // A failure is met in `print`.
            encoding = jpeg.catch(() => undefined);
        },
        isFull: () => jpegs.length >= PAGES_PER_BATCH,
        async print() {
            const batch = await Promise.all(jpegs.splice(0));
            const pdf = await PDFDocument.create();
            const square = { x: 0, y: SHEET.height - SQUARE, width: SQUARE, height: SQUARE };
            for (const jpeg of batch) {
                const image = await pdf.embedJpg(jpeg);
                pdf.addPage([SHEET.width, SHEET.height]).drawImage(image, square);
            }
            await pdf.flush();
            return pdf;
        },
    };
}
