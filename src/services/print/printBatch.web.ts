// On the web expo-print only opens the print dialog, so pdf-lib lays out the same sheets.
import { PDFDocument } from '@cantoo/pdf-lib';
import { encodeJpeg } from './jpegEncoder.web';
import { SHEET, SQUARE, type PrintBatch } from './types';

export function startBatch(): PrintBatch {
    const jpegs: Promise<ArrayBuffer>[] = [];
    return {
        async add(image) {
            await jpegs.at(-1);
            jpegs.push(encodeJpeg(image));
        },
        async print() {
            const pdf = await PDFDocument.create();
            const square = { x: 0, y: SHEET.height - SQUARE, width: SQUARE, height: SQUARE };
            for (const jpeg of await Promise.all(jpegs)) {
                const image = await pdf.embedJpg(jpeg);
                pdf.addPage([SHEET.width, SHEET.height]).drawImage(image, square);
            }
            await pdf.flush();
            return pdf;
        },
    };
}
