import type { Page } from '@/page/model/page';
import { read, write } from './connection';
import { foldText } from './fold';
import { readPage, type Row } from './pageRows';
import { insertRows, type Sql } from './sql';

export interface ImportedPdf {
    readonly id: string;
    readonly fileName: string;
    readonly pageCount: number;
    readonly filePath: string;
}

export function insertPdf(sql: Sql, pdf: ImportedPdf): Promise<void> {
    return insertRows(sql, 'imported_pdfs', [
        { id: pdf.id, file_name: pdf.fileName, page_count: pdf.pageCount, file_path: pdf.filePath },
    ]);
}

export function pdfFileOf(pdfId: string): Promise<ImportedPdf | undefined> {
    return read((sql) =>
        sql.first<ImportedPdf>(
            `SELECT id, file_name AS fileName, page_count AS pageCount, file_path AS filePath
             FROM imported_pdfs WHERE id = ?`,
            [pdfId],
        ),
    );
}

/** The next page of the note that shows a PDF. */
export async function pdfPageAfter({ noteId, index }: Page): Promise<Page | null> {
    const row = await read((sql) =>
        sql.first<Row>(
            `SELECT * FROM pages WHERE note_id = ? AND page_index > ? AND pdf_id IS NOT NULL
             ORDER BY page_index LIMIT 1`,
            [noteId, index],
        ),
    );
    const page = row && readPage(row);
    return page?.pdfPageRef ? page : null;
}

/** The pages that some note shows and whose text is not yet stored, newest file first. */
export async function pagesWithoutText(): Promise<
    { pdfId: string; filePath: string; pageNumbers: number[] }[]
> {
    const rows = await read((sql) =>
        sql.all<{ pdfId: string; filePath: string; pages: string }>(
            `SELECT pdf_id AS pdfId, file_path AS filePath, group_concat(DISTINCT pdf_page) AS pages
             FROM pages JOIN imported_pdfs ON imported_pdfs.id = pdf_id
             WHERE typeof(pdf_page) = 'integer'
               AND NOT EXISTS (SELECT 1 FROM pdf_texts
                               WHERE pdf_id = pages.pdf_id AND pdf_page = pages.pdf_page)
             GROUP BY pdf_id ORDER BY imported_pdfs.rowid DESC`,
        ),
    );
    return rows.map(({ pages, ...file }) => ({
        ...file,
        pageNumbers: pages.split(',').map(Number),
    }));
}

export function storePdfTexts(
    pdfId: string,
    pages: readonly { pageNumber: number; text: string }[],
): Promise<void> {
    const rows = pages.map(({ pageNumber, text }) => ({
        pdf_id: pdfId,
        pdf_page: pageNumber,
        text,
        folded: foldText(text),
    }));
    return write((sql) => insertRows(sql, 'pdf_texts', rows, 'ON CONFLICT DO NOTHING'));
}
