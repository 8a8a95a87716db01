// PDFs that the tests make for themselves.
import { randomBytes } from 'node:crypto';
import { PDFDocument, PDFName, PDFString, rgb, StandardFonts } from '@cantoo/pdf-lib';

export const A4 = [595, 842];
const NUMBER_BITS = 13;
const markAt = (bit) => ({ x: 60 + bit * 30, y: 30 });

/** A line of 20 pt print on every numbered page. Its y is from the top, as the app counts. */
export const PRINTED_LINE = {
    text: 'Mitochondria make energy for the living cell',
    x: 60,
    baseline: 200,
};

export async function makePdf(fill, saveOptions = {}) {
    const pdf = await PDFDocument.create();
    await fill(pdf, await pdf.embedFont(StandardFonts.Helvetica));
    return Buffer.from(await pdf.save({ addDefaultPage: false, ...saveOptions }));
}

/** Adds raw drawing operators to a page. */
export function addContent(page, operators) {
    const { context } = page.doc;
    page.node.addContentStream(context.register(context.stream(operators)));
}

/** Prints the number as words, and as squares that `numberShown` reads back from pixels. */
function numberPage(page, font, number, color = rgb(0, 0, 0)) {
    const top = page.getHeight();
    page.drawText(`Page ${number} topic${number}x`, { x: 60, y: top - 120, size: 40, font, color });
    const { text, x, baseline } = PRINTED_LINE;
    page.drawText(text, { x, y: top - baseline, size: 20, font, color });
    for (let bit = 0; bit < NUMBER_BITS; bit++) {
        const { x, y } = markAt(bit);
        const square = { x: x - 10, y: top - y - 10, width: 20, height: 20, color };
        if ((number >> bit) & 1) page.drawRectangle(square);
    }
}

/** A numbered page's number. `colourAt(x, y)` gives red, green and blue at a place in points. */
export function numberShown(colourAt) {
    const ground = colourAt(20, 30)[1];
    let number = 0;
    for (let bit = 0; bit < NUMBER_BITS; bit++) {
        const { x, y } = markAt(bit);
        if (Math.abs(colourAt(x, y)[1] - ground) > 100) number |= 1 << bit;
    }
    return number;
}

/** A4 pages, white unless `dark`. Page N alone has the word "topicNx". */
export function numberedPdf(count, { dark = false } = {}) {
    return makePdf((pdf, font) => {
        for (let number = 1; number <= count; number++) {
            const page = pdf.addPage(A4);
            if (dark) page.drawRectangle({ ...page.getMediaBox(), color: rgb(0.08, 0.09, 0.14) });
            numberPage(page, font, number, dark ? rgb(1, 1, 1) : undefined);
        }
    });
}

/** Numbered pages that each hold an image of noise, laid out in the file as a scanner does it. */
export function scanPdf(count, bytesPerPage) {
    const side = Math.floor(Math.sqrt(bytesPerPage));
    const image = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    const fill = (pdf, font) => {
        for (let number = 1; number <= count; number++) {
            const page = pdf.addPage(A4);
            const dictionary = { Type: 'XObject', ...image, Width: side, Height: side };
            const noise = pdf.context.stream(new Uint8Array(randomBytes(side * side)), dictionary);
            page.node.setXObject(PDFName.of('Scan'), pdf.context.register(noise));
            addContent(page, 'q 595 0 0 595 0 0 cm /Scan Do Q');
            numberPage(page, font, number);
        }
    };
    return makePdf(fill, { useObjectStreams: false, objectsPerTick: Infinity });
}

/** Three numbered pages, of which the second takes hours to draw. */
export function endlessPagePdf() {
    return makePdf((pdf, font) => {
        const pages = [1, 2, 3].map(() => pdf.addPage(A4));
        pages.forEach((page, index) => numberPage(page, font, index + 1));
        // Each pixel of a function shading runs its whole program.
        const program = `{ ${'dup sin pop '.repeat(200_000)} pop }`;
        const tint = pdf.context.flateStream(program, {
            FunctionType: 4,
            Domain: [0, 1, 0, 1],
            Range: [0, 1],
        });
        const shading = {
            ShadingType: 1,
            ColorSpace: 'DeviceGray',
            Matrix: [595, 0, 0, 842, 0, 0],
            Function: pdf.context.register(tint),
        };
        pages[1].node.Resources().set(PDFName.of('Shading'), pdf.context.obj({ Slow: shading }));
        addContent(pages[1], '/Slow sh');
    });
}

/** Prints CJK text at 24 pt in a font that the file names and leaves out. */
export function printWithoutFont(page, { text, collection, encoding, x, y }) {
    const BaseFont = `Absent-${collection}`;
    const descendant = {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont,
        CIDSystemInfo: {
            Registry: PDFString.of('Adobe'),
            Ordering: PDFString.of(collection),
            Supplement: 2,
        },
        FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 },
    };
    const font = { Type: 'Font', Subtype: 'Type0', BaseFont, Encoding: encoding };
    const { context } = page.doc;
    const reference = context.register(context.obj({ ...font, DescendantFonts: [descendant] }));
    page.node.setFontDictionary(PDFName.of(collection), reference);
    const codes = Buffer.from(text, 'utf16le').swap16().toString('hex');
    addContent(page, `BT /${collection} 24 Tf ${x} ${y} Td <${codes}> Tj ET`);
}

const hexOf = (text) => Buffer.from(text, 'utf16le').swap16().toString('hex');

/**
 * Prints glyphs at 24 pt, 30 pt apart and each in a run of its own, in an absent font whose codes
 * say nothing but through its ToUnicode map. A glyph is a letter, or the letters of a ligature.
 */
export function printByUnicodeMap(page, glyphs, { BaseFont = 'Tahoma', x, y }) {
    const { context } = page.doc;
    const codes = glyphs.map((_, index) => hexOf(String.fromCharCode(index + 1)));
    const pairs = glyphs.map((glyph, index) => `<${codes[index]}> <${hexOf(glyph)}>`);
    const map = `begincmap ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
    const descendant = { Type: 'Font', Subtype: 'CIDFontType2', BaseFont, DW: 1250 };
    const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont,
        Encoding: 'Identity-H',
        DescendantFonts: [descendant],
        ToUnicode: context.register(context.stream(map)),
    });
    const name = page.node.newFontDictionary('Mapped', context.register(font));
    addContent(page, `BT ${name} 24 Tf ${x} ${y} Td <${codes.join('> Tj <')}> Tj ET`);
}
