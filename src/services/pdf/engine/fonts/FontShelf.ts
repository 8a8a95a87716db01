import { parse, type Font, type Glyph } from 'opentype.js';
import { SCRIPT_COVERAGE, SCRIPT_FAMILIES } from '@/page/text/scripts';
import type { FallbackFont, Piece, StandardFont } from '../../protocol';

/** A glyph, with the face whose units it is in. */
export interface Letterform {
    readonly face: Font;
    readonly glyph: Glyph;
}

/** The bundled fonts that the app has sent so far. One that is asked for sooner is noted. */
export class FontShelf {
    readonly missing = new Set<FallbackFont>();
    private readonly files = new Map<FallbackFont, Uint8Array<ArrayBuffer>>();
    private readonly faces = new Map<FallbackFont, Font>();

    add(font: FallbackFont, size: number, { start, bytes }: Piece): void {
        if (!this.files.has(font)) this.files.set(font, new Uint8Array(size));
        this.files.get(font)!.set(bytes, start);
    }

    file(font: FallbackFont): Uint8Array<ArrayBuffer> | null {
        if (!this.files.has(font)) this.missing.add(font);
        return this.files.get(font) ?? null;
    }

    face(font: FallbackFont): Font | null {
        const file = this.file(font);
        if (!file) return null;
        if (!this.faces.has(font)) this.faces.set(font, parse(file.buffer, { lowMemory: true }));
        return this.faces.get(font)!;
    }

    /** From `base` or else the letter's own script. Null if none has it, or it is still missing. */
    letterform(letter: string, base: StandardFont): Letterform | null {
        const scripts = SCRIPT_FAMILIES.filter((family) => SCRIPT_COVERAGE[family].test(letter));
        for (const font of [base, ...scripts]) {
            const face = this.face(font);
            if (!face) return null;
            if (face.charToGlyphIndex(letter)) return { face, glyph: face.charToGlyph(letter) };
        }
        return null;
    }

    /** As `letterform`, with the box that `base` shows for a letter that no face has. */
    letterformOrBox(letter: string, base: StandardFont): Letterform | null {
        const face = this.face(base);
        return this.letterform(letter, base) ?? (face && { face, glyph: face.glyphs.get(0) });
    }
}
