export interface OriginalPageProps {
    /** As the file's row holds it. */
    filePath: string;
    pageNumber: number;
    /** With this, a viewer that can be swiped through and zoomed lets the user do so. */
    onTurn?(pageNumber: number): void;
}
