import * as v from 'valibot';
import { reportIfUnsaved } from '@/components';
import { ERASER_MODES, ERASER_SIZES, type EraserSettings } from '@/page/tools/eraser';
import { defineSetting, DEVICE_KEY_PREFIX } from '@/services/database/settings';

export const sideButtonErase = defineSetting('sideButtonErase', v.boolean(), true);

/** Null until the user or a stylus decides. Not backed up, as the next device may have no pen. */
export const fingerDraws = defineSetting(
    `${DEVICE_KEY_PREFIX}fingerDraws`,
    v.nullable(v.boolean()),
    null,
);

export const eraserSettings = defineSetting<EraserSettings>(
    'eraser',
    v.object({
        mode: v.picklist(ERASER_MODES),
        size: v.picklist(ERASER_SIZES),
        highlightsOnly: v.boolean(),
    }),
    { mode: 'stroke', size: 'medium', highlightsOnly: false },
);

/** The first stylus stops fingers from drawing, unless the user has already chosen. */
export function rememberStylus(): void {
    if (fingerDraws.get() === null) void reportIfUnsaved(fingerDraws.set(false));
}
