/** At four bytes each, with a number and an extension, this is within every system's 255. */
const LONGEST_NAME = 60;
const UNSAFE = /[^\p{L}\p{N}\p{M}()&+,'_-]+|[\uFE00-\uFE0F\u20E3]/gu;
/** Soft hyphens and joiners, which stand inside a word. */
const UNSEEN = /[\u00AD\u200D]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A title as a name that any file system and ZIP tool takes: no slashes, dots or emoji. */
export function safeName(title: string, fallback: string): string {
    const words = title
        .replace(UNSEEN, '')
        .normalize('NFC')
        .replace(/[‘’]/g, "'")
        .replace(/[‐-—]/g, '-')
        .replace(UNSAFE, ' ')
        .replace(/ +/g, ' ')
        .trim();
    const name = Array.from(words).slice(0, LONGEST_NAME).join('').trim() || fallback;
    return WINDOWS_DEVICE.test(name) ? `${name}_` : name;
}

/** Numbers the names that would clash in any letter case. */
function distinctNames(): (name: string) => string {
    const taken = new Set<string>();
    const keyOf = (name: string): string => name.toLowerCase().toUpperCase();
    return (name) => {
        let distinct = name;
        for (let count = 2; taken.has(keyOf(distinct)); count++) distinct = `${name} (${count})`;
        taken.add(keyOf(distinct));
        return distinct;
    };
}

export interface Named {
    readonly id: string;
    readonly name: string;
}

/** Gives each note a path, with no extension, under a folder for each of its sections. */
export function archivePaths(fallback: string): (trail: readonly Named[]) => string {
    const paths = new Map<string, string>();
    const distinct = distinctNames();
    return (trail) =>
        trail
            .reduce((folder, { id, name }) => {
                const path = paths.get(id) ?? distinct(`${folder}/${safeName(name, fallback)}`);
                paths.set(id, path);
                return path;
            }, '')
            .slice(1);
}
