// SQLite folds only ASCII, so searchable text is stored a second time in folded form.

const PLAIN_ASCII = /^[ -_a-~]*$/;

/** Soft hyphens, joiners, direction marks and variation selectors, which pasted text brings. */
const UNSEEN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;

/** Accents as characters of their own, which LaTeX puts in a PDF's text: "Schr¨odinger". */
const LOOSE_ACCENTS = /[`¨¯´¸ˆˇ˘-˝]/g;

// Only marks that writers may leave out. In Indic scripts, Thai and kana, marks are letters.
const OPTIONAL_MARKS = new RegExp(
    [
        // Latin, Greek and Cyrillic accents, without U+0338, the slash of ≠
        '[\\u0300-\\u0337\\u0339-\\u036f\\u0483-\\u0489\\u1ab0-\\u1aff\\u1dc0-\\u1dff\\u20d0-\\u20ff]',
        // Hebrew points
        '[\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7]',
        // Arabic and Syriac vowel signs, and the stroke that stretches a word
        '[\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed\\u0730-\\u074a]',
    ].join('|'),
    'g',
);

/** Letters that Unicode doesn't take apart, and characters that differ between keyboards. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
    æ: 'ae',
    œ: 'oe',
    þ: 'th',
    ð: 'd',
    đ: 'd',
    ħ: 'h',
    ł: 'l',
    ø: 'o',
    ŧ: 't',
    ٱ: 'ا',
    '\u0649': '\u064a',
    '\u06cc': '\u064a',
    '\u06a9': '\u0643',
    '\u05f3': "'",
    '\u05f4': '"',
    '\u05be': '-',
    '‚': "'",
    '‘': "'",
    '’': "'",
    ʼ: "'",
    ʻ: "'",
    '′': "'",
    '«': '"',
    '»': '"',
    '“': '"',
    '”': '"',
    '„': '"',
    '‐': '-',
    '–': '-',
    '—': '-',
    '−': '-',
    '⁄': '/',
    // LIKE stops reading at a NUL, which some PDFs hold.
    '\0': ' ',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without case or unseen characters. Going through capitals makes ß ss, and ı i. */
export function foldCase(text: string): string {
    return text
        .replace(UNSEEN, '')
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(/ς/g, 'σ')
        .replace(/i\u0307/g, 'i')
        .normalize('NFC');
}

/** Text without case or accents, as Search compares it. */
export function foldText(text: string): string {
    if (PLAIN_ASCII.test(text)) return text.toLowerCase();
    const unmarked = text
        .normalize('NFD')
        .replace(LOOSE_ACCENTS, '')
        .normalize('NFKD')
        .replace(OPTIONAL_MARKS, '');
    return foldCase(unmarked).replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character]!);
}
