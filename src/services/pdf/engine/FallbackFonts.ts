import { FALLBACK_FONTS, type FallbackFont, type Piece } from '../protocol';
import { bytesAt, storeWords, type Pdfium } from './pdfium';

/** By Windows character set: Japanese, Korean, and simplified and traditional Chinese. */
const FONT_BY_CHARSET: Readonly<Record<number, FallbackFont>> = {
    128: 'Han',
    129: 'Hangul',
    134: 'Han',
    136: 'Han',
};

/**
 * Stands in for the system's fonts. PDFium's own faces have only Western letters, so fuller ones
 * are asked of the app when a file first needs them. PDFium itself turns to Helvetica for a letter
 * that another face lacks. A font's handle is its place in the list.
 */
export class FallbackFonts {
    readonly missing = new Set<FallbackFont>();
    private readonly files = new Map<FallbackFont, Uint8Array>();

    constructor(api: Pdfium) {
        const { addFunction, UTF8ToString } = api.pdfium;
        const fontOf = (handle: number): FallbackFont => FALLBACK_FONTS[handle - 1]!;
        const copyOut = (bytes: Uint8Array, pointer: number, room: number): number => {
            if (pointer && room >= bytes.length) bytesAt(api, pointer, bytes.length).set(bytes);
            return bytes.length;
        };

        const mapFont = (...[, , , charset, , face]: number[]): number =>
            this.handleOf(FONT_BY_CHARSET[charset!] ?? UTF8ToString(face!));
        const getData = (
            _: number,
            font: number,
            table: number,
            to: number,
            room: number,
        ): number => (table ? 0 : copyOut(this.files.get(fontOf(font))!, to, room));
        const getName = (_: number, font: number, to: number, room: number): number =>
            copyOut(new TextEncoder().encode(`${fontOf(font)}\0`), to, room);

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

    add(font: FallbackFont, size: number, { start, bytes }: Piece): void {
        if (!this.files.has(font)) this.files.set(font, new Uint8Array(size));
        this.files.get(font)!.set(bytes, start);
    }

    /** 0 leaves PDFium to its own faces. */
    private handleOf(name: string): number {
        const font = FALLBACK_FONTS.find((known) => known === name);
        if (!font) return 0;
        if (this.files.has(font)) return FALLBACK_FONTS.indexOf(font) + 1;
        this.missing.add(font);
        return 0;
    }
}
