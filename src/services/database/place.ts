/** Where a note or section lives: directly in a notebook, or in one of its sections. */
export interface Place {
    readonly notebookId: string;
    readonly sectionId: string | null;
}

/** Anything in the library's tree. */
export interface ItemRef {
    readonly kind: 'notebook' | 'section' | 'note';
    readonly id: string;
}
