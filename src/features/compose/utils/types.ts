import type { RefObject } from 'react';
import type { TextInput, TextStyle, ViewStyle } from 'react-native';

export interface Range {
    readonly start: number;
    readonly end: number;
}

/** How each platform's text input differs. */
export interface InputQuirks {
    /** Takes away the input's own decoration, and sets text as the painter does. */
    style(family: string): TextStyle;
    /** Clips the inputs to the drawing area. */
    readonly clip: ViewStyle;
    /** How long after changing the text a key may still be reported, in milliseconds. */
    readonly keyLag: number;
    /** Keeps the keys going to the input, whatever is tapped, until the returned function is called. */
    holdFocus?(input: RefObject<TextInput | null>): () => void;
    focusAt(input: TextInput, offset: number): void;
    selectionOf(input: TextInput, lastReported: Range): Range;
}
