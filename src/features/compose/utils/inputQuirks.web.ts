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
    holdFocus(input) {
        const listening = new AbortController();
        const hold = (event: MouseEvent): void => {
            if (!(event.target as Element).closest('textarea, input')) event.preventDefault();
        };
        // A sheet takes the focus, and leaves it with nothing when it closes.
        const regain = ({ target, key }: KeyboardEvent): void => {
            const isFree = target === document.body && !document.querySelector('[role=dialog]');
            if (isFree && key !== 'Tab') input.current?.focus();
        };
        document.addEventListener('mousedown', hold, listening);
        document.addEventListener('keydown', regain, listening);
        return () => listening.abort();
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
