import * as v from 'valibot';
import { t } from '@/i18n';

/** Pages counted from 1, both ends included. */
export interface PageRange {
    readonly from: number;
    readonly to: number;
}

export type RangeText = Readonly<Record<keyof PageRange, string>>;

export const lengthOf = ({ from, to }: PageRange): number => to - from + 1;

export function firstPagesOf(range: PageRange, count: number): PageRange {
    return { from: range.from, to: Math.min(range.to, range.from + count - 1) };
}

function pageIn(text: string, least: number, most: number): number | null {
    const schema = v.pipe(
        v.string(),
        v.trim(),
        v.digits(),
        v.transform(Number),
        v.minValue(least),
        v.maxValue(most),
    );
    const parsed = v.safeParse(schema, text);
    return parsed.success ? parsed.output : null;
}

/** The range that was typed, or what is wrong with each of its ends. */
export function readRange(
    text: RangeText,
    pageCount: number,
): { range: PageRange | null; errors: Partial<RangeText> } {
    const from = pageIn(text.from, 1, pageCount);
    const to = pageIn(text.to, from ?? 1, pageCount);
    return {
        range: from && to ? { from, to } : null,
        errors: {
            from: from ? undefined : t('pdf.notAPage', { from: 1, pageCount }),
            to: to ? undefined : t('pdf.notAPage', { from: from ?? 1, pageCount }),
        },
    };
}
