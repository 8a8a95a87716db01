/** A bundled font file, and the characters that it is loaded for. */
export interface Face {
    readonly family: string;
    readonly file: number;
    readonly covers: RegExp;
}
