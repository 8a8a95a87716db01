import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { PageContent } from '../model/content';
import { elementText } from '../model/element';
import { PITCH } from '../model/ruling';
import type { LineStyle } from '../model/textLine';
import { SCRIPT_FAMILIES } from './scripts';

export type Fonts = SkTypefaceFontProvider;

export interface FontSource {
    load(text: string): Promise<Fonts>;
    /** What `load` would give, or null where it would have to wait. */
    ready(text: string): Fonts | null;
}

export const REGULAR = 'NotoSans';
export const BOLD = 'NotoSansBold';

/** Tried in order for a character that the main family lacks, and then the system's fonts are. */
export const FALLBACK_FAMILIES = SCRIPT_FAMILIES;

export interface TypeStyle {
    readonly family: typeof REGULAR | typeof BOLD;
    readonly size: number;
    /** A whole number of ruled lines, so that text keeps to the paper. */
    readonly rowHeight: number;
}

const BODY: TypeStyle = { family: REGULAR, size: 15, rowHeight: PITCH };

export const TYPE_STYLES: Record<LineStyle, TypeStyle> = {
    body: BODY,
    bullet: BODY,
    numbered: BODY,
    h1: { family: BOLD, size: 28, rowHeight: 2 * PITCH },
    h2: { family: BOLD, size: 20, rowHeight: PITCH },
    h3: { family: BOLD, size: 16, rowHeight: PITCH },
};

/** All that must be set to paint a page. Empty only when it needs no fonts. */
export function textOf({ lines, elements }: PageContent): string {
    const worded = elements.filter(({ type }) => type === 'table' || type === 'textbox');
    const texts = [...lines.map(({ text }) => text), ...worded.map(elementText)];
    return texts.map((text) => `${text}\n`).join('');
}
