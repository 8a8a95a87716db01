import type { ItemRef, Place } from './place';

/** A notebook or a section: something that holds notes. */
export interface Folder extends ItemRef {
    readonly kind: 'notebook' | 'section';
    readonly name: string;
    /** The notebook's cover token. */
    readonly colour: string;
    /** The place of what is directly inside it. */
    readonly place: Place;
    /** The section or notebook that holds it. */
    readonly parentId: string | null;
    /** 0 for a notebook, and 1 for a section directly in one. */
    readonly depth: number;
    /** Its own notes and those of every section below it. */
    readonly noteCount: number;
}

export interface Notebook extends Folder {
    readonly kind: 'notebook';
    readonly favourite: boolean;
}

export function isNotebook(folder: Folder): folder is Notebook {
    return folder.kind === 'notebook';
}

export function folderAt({ notebookId, sectionId }: Place): ItemRef {
    return sectionId ? { kind: 'section', id: sectionId } : { kind: 'notebook', id: notebookId };
}
