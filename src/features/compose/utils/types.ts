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
    /** Stops touches on the page from taking the focus, until the returned function is called. */
    holdFocus?(): () => void;
    focusAt(input: TextInput, offset: number): void;
    selectionOf(input: TextInput, lastReported: Range): Range;
}
