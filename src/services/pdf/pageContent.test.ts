import { freshShelf, importPages, printOf, rowsOf, webView } from '@test/pdf/library';
import { PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import { addContent, makePdf, printByUnicodeMap, printWithoutFont } from '@test/pdf/fixtures';
import { SCRIPT_FAMILIES } from '@/page/text/scripts';
import { visualOrder } from './engine/annotations/visualOrder';
import { indexPdfTexts } from '.';

beforeEach(freshShelf);

const onePage = async (size, fill) => {
    const bytes = await makePdf((pdf) => fill(pdf.addPage(size), pdf.context), {
        updateFieldAppearances: false,
    });
    return (await importPages(bytes))[0];
};

const DA = PDFString.of('/Helv 16 Tf 0 g');
const typed = (text) => PDFHexString.fromText(text);
const field = (entries) => ({ Subtype: 'Widget', T: typed('field'), DA, ...entries });

/** What shows of an annotation with no drawing of its own, well inside any frame. */
async function middleOf(annotation) {
    const page = await onePage([60, 60], (sheet, context) => {
        const entries = { Type: 'Annot', Rect: [5, 5, 55, 55], ...annotation };
        sheet.node.addAnnot(context.register(context.obj(entries)));
    });
    return (await printOf(page)).markedIn([10, 10, 50, 50]);
}

test.each([
    [
        'ink outside its rectangle',
        { Subtype: 'Ink', Rect: [500, 500, 501, 501], InkList: [[10, 10, 40, 40]] },
    ],
    ['a dot of ink', { Subtype: 'Ink', BS: { W: 4 }, InkList: [[30, 30]] }],
    [
        'a highlight',
        { Subtype: 'Highlight', Rect: [0, 0, 1, 1], QuadPoints: [10, 40, 40, 40, 10, 10, 40, 10] },
    ],
    ['a line', { Subtype: 'Line', L: [10, 10, 40, 40] }],
    ['a line with an empty AP', { Subtype: 'Line', L: [10, 10, 40, 40], AP: {} }],
    ['a polygon', { Subtype: 'Polygon', Vertices: [10, 10, 40, 10, 25, 40] }],
    ['a polyline', { Subtype: 'PolyLine', Vertices: [10, 10, 25, 40, 40, 10] }],
    ['typed text', { Subtype: 'FreeText', DA, Contents: typed('Note') }],
    ['typed text in Thai', { Subtype: 'FreeText', DA, Contents: typed('ไทย') }],
    ['typed text stored as XHTML', { Subtype: 'FreeText', DA, RC: typed('<p>Note</p>') }],
    ['a stamp', { Subtype: 'Stamp', Name: 'NotApproved' }],
    ...['FileAttachment', 'Sound', 'Movie', 'RichMedia', '3D'].map((Subtype) => [
        Subtype,
        { Subtype },
    ]),
    ['a field that no form lists', field({ FT: 'Tx', V: typed('Ada') })],
    ['a field in Thai', field({ FT: 'Tx', V: typed('ไทย') })],
    ['a chosen radio button', field({ FT: 'Btn', Ff: 1 << 15, V: 'B', AS: 'B' })],
])('P6: %s shows with no drawing of its own', async (_, annotation) => {
    expect(await middleOf(annotation)).not.toBeNull();
});

test.each([
    ['a hidden stamp', { Subtype: 'Stamp', F: 2 }],
    ['an empty tick box', field({ FT: 'Btn', V: 'Off', AS: 'Off' })],
])('%s shows nothing', async (_, annotation) => {
    expect(await middleOf(annotation)).toBeNull();
});

test.each([
    ['שלום (abc 12) עולם', 'םלוע (abc 12) םולש'],
    ['see שלום עולם now', 'see םלוע םולש now'],
    ['مرحبا', '\ufe8e\ufe92\ufea3\ufeae\ufee3'],
])('typed "%s" is set in the order and the shapes that it is read in', (text, shown) => {
    expect(visualOrder(text)).toBe(shown);
});

const WESTERN_FONTS = [
    ['TrueType', 'Arial'],
    ['TrueType', 'Verdana'],
    ['Type1', 'Times-Roman'],
    ['Type1', 'Times-BoldItalic'],
    ['Type1', 'Helvetica-Bold'],
];

test('fonts that a file leaves out are drawn with the bundled ones', async () => {
    const [page] = await importPages(
        await makePdf((pdf) => {
            const page = pdf.addPage([360, 40]);
            printWithoutFont(page, {
                text: '働',
                collection: 'Japan1',
                encoding: 'UniJIS-UCS2-H',
                x: 5,
                y: 10,
            });
            printWithoutFont(page, {
                text: '简',
                collection: 'GB1',
                encoding: 'UniGB-UCS2-H',
                x: 45,
                y: 10,
            });
            printWithoutFont(page, {
                text: '龜',
                collection: 'CNS1',
                encoding: 'UniCNS-UCS2-H',
                x: 85,
                y: 10,
            });
            printWithoutFont(page, {
                text: '한',
                collection: 'Korea1',
                encoding: 'UniKS-UCS2-H',
                x: 125,
                y: 10,
            });
            const Encoding = { BaseEncoding: 'WinAnsiEncoding', Differences: [65, 'afii10024'] };
            for (const [i, [Subtype, BaseFont]] of WESTERN_FONTS.entries()) {
                const font = pdf.context.obj({ Type: 'Font', Subtype, BaseFont, Encoding });
                page.node.setFontDictionary(PDFName.of(`Cyrillic${i}`), font);
                addContent(page, `BT /Cyrillic${i} 24 Tf ${165 + i * 40} 10 Td (A) Tj ET`);
            }
        }),
    );
    const { markedIn } = await printOf(page);
    for (let cell = 0; cell < 9; cell++) {
        const [left, , right] = markedIn([cell * 40, 0, cell * 40 + 40, 40]);
        expect(right - left).toBeGreaterThan(17);
    }
});

const fontsSent = () => [...new Set(webView.requests.flatMap(({ font }) => font ?? []))];

test('one absent font shows every script, from faces that are sent only when needed', async () => {
    const printed = (letters) =>
        onePage([letters.length * 30, 40], (page) =>
            printByUnicodeMap(page, letters, { x: 2, y: 12 }),
        );
    await printOf(await printed(['a', 'ж', 'ক']));
    expect(fontsSent().filter((font) => SCRIPT_FAMILIES.includes(font))).toEqual([
        'NotoSansBengali',
    ]);

    // The last is Tibetan, which no bundled face has.
    const letters = [...'aжبﺒשՀनকਕકକதతಕകකกກကქሰក∀中한ཀ'];
    const { colourAt, markedIn } = await printOf(await printed(letters));
    const shapes = letters.map((_, cell) => {
        const [left, top, right, bottom] = markedIn([cell * 30, 0, cell * 30 + 30, 40]);
        const row = (y) => Array.from({ length: right - left }, (_, x) => colourAt(left + x, y)[0]);
        return String(Array.from({ length: bottom - top }, (_, y) => row(top + y)));
    });
    expect(new Set(shapes).size).toBe(letters.length);
});

test.each([
    ['letters printed one by one in an absent font', [...'ไทย'], 'ไทย'],
    ['an Arabic ligature', ['م', 'لا', 'س'], 'سلام'],
    ['a soft hyphen', [...'mi\u00adto'], 'mito'],
])('Search has the word behind %s', async (_, glyphs, word) => {
    await onePage([200, 40], (page) => printByUnicodeMap(page, glyphs, { x: 2, y: 12 }));
    await indexPdfTexts();
    expect((await rowsOf('pdf_texts'))[0].text).toBe(word);
});

test('a scan whose image can’t be decoded says so, and one of a white sheet does not', async () => {
    const scanned = (data, more) =>
        onePage([50, 50], (page, context) => {
            const image = {
                Subtype: 'Image',
                Width: 1,
                Height: 1,
                BitsPerComponent: 8,
                ColorSpace: 'DeviceGray',
                ...more,
            };
            page.node.setXObject(PDFName.of('Scan'), context.register(context.stream(data, image)));
            addContent(page, '50 0 0 50 0 0 cm /Scan Do');
        });
    await expect(printOf(await scanned('junk', { Filter: 'DCTDecode' }))).rejects.toThrow(
        'damaged',
    );
    expect((await printOf(await scanned(Uint8Array.of(255)))).markedIn([0, 0, 50, 50])).toBeNull();
});

test('a page whose commands can’t be decoded says so, and an empty one does not', async () => {
    const junk = Uint8Array.from({ length: 2000 }, (_, i) => 128 + ((i * i) % 127));
    const garbled = await onePage([50, 50], (page, context) =>
        page.node.addContentStream(
            context.register(context.stream(junk, { Filter: 'FlateDecode' })),
        ),
    );
    await expect(printOf(garbled)).rejects.toThrow('damaged');

    // As LibreOffice saves one: a clip, and a list of every image in the file.
    const empty = await onePage([50, 50], (page, context) => {
        const image = context.stream(new Uint8Array(6e6), { Subtype: 'Image' });
        page.node.setXObject(PDFName.of('Elsewhere'), context.register(image));
        addContent(page, '0.1 w q 0 0 50 50 re W* n Q');
    });
    expect((await printOf(empty)).markedIn([0, 0, 50, 50])).toBeNull();
    expect(webView.fileBytesSent()).toBeLessThan(3e6);
});
