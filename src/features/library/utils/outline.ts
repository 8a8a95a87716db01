import type { Folder } from '@/services/database/folder';

/** A folder as one line of a tree that opens and closes. */
export interface Twig {
    readonly folder: Folder;
    readonly hasSections: boolean;
    readonly expanded: boolean;
}

/** The lines of an outline that show when only the `expanded` folders are open. */
export function visibleTwigs(outline: readonly Folder[], expanded: ReadonlySet<string>): Twig[] {
    const twigs: Twig[] = [];
    let deepestShown = Infinity;
    outline.forEach((folder, at) => {
        if (folder.depth > deepestShown) return;
        const twig = {
            folder,
            hasSections: outline[at + 1]?.parentId === folder.id,
            expanded: expanded.has(folder.id),
        };
        deepestShown = twig.expanded ? Infinity : folder.depth;
        twigs.push(twig);
    });
    return twigs;
}

/** Each notebook's lines, its own first. */
export function splitByNotebook(twigs: readonly Twig[]): Twig[][] {
    const notebooks: Twig[][] = [];
    for (const twig of twigs) {
        if (twig.folder.depth === 0) notebooks.push([]);
        notebooks.at(-1)?.push(twig);
    }
    return notebooks;
}
