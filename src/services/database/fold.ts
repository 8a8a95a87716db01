/** Text without case or accents, as Search compares it. SQLite itself folds only ASCII. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/\p{Mn}/gu, '')
        .toLowerCase();
}
