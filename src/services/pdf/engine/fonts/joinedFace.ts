import { Font, Glyph, Path } from 'opentype.js';
import type { StandardFont } from '../../protocol';
import type { FontShelf, Letterform } from './FontShelf';
import { lettersBetween, PRESENTATION_FORMS } from './repertoire';

const EM = 1000;
const LATIN = [...lettersBetween(0x20, 0x7e), ...lettersBetween(0xa0, 0xff)];
const WEIGHT = { regular: '400', bold: '700' };
const SLANT = -12;

function glyphFor(letter: string, { face, glyph }: Letterform): Glyph {
    const unicode = letter.codePointAt(0)!;
    const path = glyph.getPath(0, 0, EM, { yScale: -EM / face.unitsPerEm });
    const advanceWidth = Math.round((glyph.advanceWidth! * EM) / face.unitsPerEm);
    return new Glyph({ name: `u${unicode.toString(16)}`, unicode, advanceWidth, path });
}

/** PDFium's text has a presentation form as its plain letters, so any of these may be printed. */
function formsOf(letters: string): string[] {
    return PRESENTATION_FORMS.filter((form) =>
        [...form.normalize('NFKC').trim()].every((part) => letters.includes(part)),
    );
}

/**
 * A font file in the style of `base` that has all of `letters`, each from the face of its script,
 * since PDFium takes only one file for a font. Null while a face is missing from the shelf.
 */
export function joinedFace(
    shelf: FontShelf,
    base: StandardFont,
    letters: string,
): Uint8Array | null {
    const printable = [...letters].filter((letter) => !/[\p{Cc}\p{Cf}\ufffe]/u.test(letter));
    const baseFace = shelf.face(base);
    if (!baseFace) return null;
    if (printable.every((letter) => baseFace.charToGlyphIndex(letter))) return shelf.file(base);

    const letterforms = new Map([
        ...[...LATIN, ...formsOf(letters)].map((c) => [c, shelf.letterform(c, base)] as const),
        ...printable.map((c) => [c, shelf.letterformOrBox(c, base)] as const),
    ]);
    if (shelf.missing.size > 0) return null;

    // PDFium would slant or embolden again a face that doesn't say that it is so.
    const slant = { italicAngle: /Italic|Oblique/.test(base) ? SLANT : 0 };
    const font = new Font({
        familyName: 'Joined',
        styleName: base,
        unitsPerEm: EM,
        ascender: Math.round((baseFace.ascender * EM) / baseFace.unitsPerEm),
        descender: Math.round((baseFace.descender * EM) / baseFace.unitsPerEm),
        weightClass: base.includes('Bold') ? WEIGHT.bold : WEIGHT.regular,
        ...slant,
        glyphs: [
            new Glyph({ name: '.notdef', advanceWidth: 0, path: new Path() }),
            ...[...letterforms].flatMap(([letter, form]) => (form ? [glyphFor(letter, form)] : [])),
        ],
    });
    return new Uint8Array(font.toArrayBuffer());
}
