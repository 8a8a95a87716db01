import * as v from 'valibot';
import { isAllowed } from '@/features/pro';
import { PAPER_STYLES, type PaperStyle } from '@/page/model/page';
import { defineSetting } from '@/services/database/settings';

export const defaultPaper = defineSetting('defaultPaper', v.picklist(PAPER_STYLES), 'blank');

/** A default that needs Pro gives way to blank paper once Pro has lapsed. */
export function usablePaper(style: PaperStyle, allows: typeof isAllowed): PaperStyle {
    return allows({ kind: 'paper', style }) ? style : 'blank';
}

export function paperForNewNote(): PaperStyle {
    return usablePaper(defaultPaper.get(), isAllowed);
}
