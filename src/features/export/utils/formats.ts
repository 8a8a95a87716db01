export const EXPORT_FORMATS = ['pdf', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat, string> = {
    pdf: 'application/pdf',
    zip: 'application/zip',
};

/** In pages. */
export interface ExportProgress {
    readonly done: number;
    readonly total: number;
}

/** A failure whose message is written for the user. */
export class ExportRefusal extends Error {}
