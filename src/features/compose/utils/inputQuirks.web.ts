import type { TextInput, TextStyle, ViewStyle } from 'react-native';
import { FALLBACK_FAMILIES } from '@/page/text/fonts';
import type { InputQuirks } from './types';

const areaOf = (input: TextInput): HTMLTextAreaElement => input as unknown as HTMLTextAreaElement;

export const inputQuirks: InputQuirks = {
    style: (family) =>
        ({
            fontFamily: [family, ...FALLBACK_FAMILIES].join(', '),
            // Otherwise letters are fitted to whole pixels, and rows wrap elsewhere.
            textRendering: 'geometricPrecision',
            outlineStyle: 'none',
            overflow: 'hidden',
        }) as unknown as TextStyle,
    // A browser scrolls what is merely hidden, to follow the caret.
    clip: { overflow: 'clip' } as unknown as ViewStyle,
    keyLag: 0,
    holdFocus() {
        const hold = (event: MouseEvent): void => {
            if (!(event.target as Element).closest('textarea, input, button'))
                event.preventDefault();
        };
        document.addEventListener('mousedown', hold);
        return () => document.removeEventListener('mousedown', hold);
    },
    focusAt(input, offset) {
        areaOf(input).setSelectionRange(offset, offset);
        areaOf(input).focus({ preventScroll: true });
    },
    selectionOf: (input) => ({
        start: areaOf(input).selectionStart,
        end: areaOf(input).selectionEnd,
    }),
};
