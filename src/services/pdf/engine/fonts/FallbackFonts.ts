import { STANDARD_FONTS, type FallbackFont, type StandardFont } from '../../protocol';
import { bytesAt, storeWords, type Pdfium } from '../pdfium';
import type { FontShelf } from './FontShelf';
import { joinedFace } from './joinedFace';

/** By Windows character set: Japanese, Korean, and simplified and traditional Chinese. */
const FONT_BY_CHARSET: Readonly<Record<number, FallbackFont>> = {
    128: 'NotoSansSC',
    129: 'NotoSansKR',
    134: 'NotoSansSC',
    136: 'NotoSansSC',
};
const PITCH = { fixed: 0x01, serif: 0x10 };
const LIGHTEST_BOLD = 600;

/** What PDFium knows of a font that a file leaves out. */
interface Wanted {
    readonly family: string;
    readonly charset: number;
    readonly weight: number;
    readonly italic: boolean;
    readonly pitch: number;
}

/** PDFium keeps faces by name, so no two files may share one. */
interface StandIn {
    readonly name: string;
    readonly file: Uint8Array;
}

function nearestStandard({ weight, italic, pitch }: Wanted): StandardFont {
    if (pitch & PITCH.fixed) return 'Courier';
    const bold = weight >= LIGHTEST_BOLD;
    if (pitch & PITCH.serif) {
        if (bold) return italic ? 'Times-BoldItalic' : 'Times-Bold';
        return italic ? 'Times-Italic' : 'Times-Roman';
    }
    if (bold) return italic ? 'Helvetica-BoldOblique' : 'Helvetica-Bold';
    return italic ? 'Helvetica-Oblique' : 'Helvetica';
}

/**
 * Stands in for the system's fonts. PDFium's own faces take on any font's widths but have only
 * Western letters, so a page that prints others gets bundled faces that have them all.
 */
export class FallbackFonts {
    private letters = '';
    private readonly joined = new Map<StandardFont, StandIn>();
    private facesJoined = 0;
    /** PDFium reads a font straight after choosing it, so one handle serves for all. */
    private chosen: StandIn | null = null;

    constructor(
        api: Pdfium,
        private readonly shelf: FontShelf,
    ) {
        const { addFunction, UTF8ToString } = api.pdfium;
        const copyOut = (bytes: Uint8Array, pointer: number, room: number): number => {
            if (pointer && room >= bytes.length) bytesAt(api, pointer, bytes.length).set(bytes);
            return bytes.length;
        };

        const mapFont = (
            ...[, weight = 0, italic, charset = 0, pitch = 0, name = 0]: number[]
        ): number => {
            const family = UTF8ToString(name);
            this.chosen = this.standInFor({ family, charset, weight, italic: !!italic, pitch });
            return Number(this.chosen !== null);
        };
        const getData = (...[, , table, to = 0, room = 0]: number[]): number =>
            table ? 0 : copyOut(this.chosen!.file, to, room);
        const getName = (...[, , to = 0, room = 0]: number[]): number =>
            copyOut(new TextEncoder().encode(`${this.chosen!.name}\0`), to, room);

        const systemFontInfo = {
            version: 1,
            release: 0,
            enumFonts: 0,
            mapFont: addFunction(mapFont, 'iiiiiiii'),
            getFont: 0,
            getFontData: addFunction(getData, 'iiiiii'),
            getFaceName: addFunction(getName, 'iiiii'),
            getFontCharset: 0,
            deleteFont: 0,
        };
        api.FPDF_SetSystemFontInfo(storeWords(api, Object.values(systemFontInfo)));
    }

    /** Sets the `absentLetters` that fonts chosen from now on must have. */
    provideFor(letters: string): void {
        if (letters !== this.letters) this.joined.clear();
        this.letters = letters;
    }

    /** Null leaves PDFium to its own faces. */
    private standInFor(wanted: Wanted): StandIn | null {
        const eastAsian = FONT_BY_CHARSET[wanted.charset];
        if (eastAsian) return this.bundled(eastAsian);
        const standard = STANDARD_FONTS.find((font) => font === wanted.family);
        if (this.letters) return this.joinedTo(standard ?? nearestStandard(wanted));
        return standard && standard !== 'Courier' ? this.bundled(standard) : null;
    }

    private bundled(name: FallbackFont): StandIn | null {
        const file = this.shelf.file(name);
        return file && { name, file };
    }

    private joinedTo(base: StandardFont): StandIn | null {
        if (!this.joined.has(base)) {
            const file = joinedFace(this.shelf, base, this.letters);
            if (file) this.joined.set(base, { name: `${base}-${++this.facesJoined}`, file });
        }
        return this.joined.get(base) ?? null;
    }
}
