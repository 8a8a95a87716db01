import type { InputQuirks } from './types';

export const inputQuirks: InputQuirks = {
    style: (fontFamily) => ({
        fontFamily,
        // iOS pads the top of a multiline input unless this very property says otherwise.
        paddingTop: 0,
        includeFontPadding: false,
        textAlignVertical: 'top',
    }),
    clip: { overflow: 'hidden' },
    // Android reports Backspace within a word that is being composed after it has taken effect.
    keyLag: 40,
    focusAt(input, offset) {
        input.focus();
        input.setSelection(offset, offset);
    },
    selectionOf: (_input, lastReported) => lastReported,
};
