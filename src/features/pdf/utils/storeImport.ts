import * as v from 'valibot';
import { t } from '@/i18n';
import type { PageFormat } from '@/page/model/page';
import { write } from '@/services/database/connection';
import { nameSchema, TITLE_LIMIT } from '@/services/database/names';
import { insertNote } from '@/services/database/notes';
import { insertPdf } from '@/services/database/pdfs';
import type { Place } from '@/services/database/place';
import type { ExaminedPdf } from '@/services/pdf';
import type { PageRange } from './pageRange';

function formatsOf(pdf: ExaminedPdf, { from, to }: PageRange): PageFormat[] {
    return pdf.pageSizes.slice(from - 1, to).map((size, offset) => ({
        ...size,
        paperStyle: 'blank',
        pdfPageRef: { pdfId: pdf.id, pageNumber: from + offset },
    }));
}

function titleOf({ fileName }: ExaminedPdf): string {
    const stem = [...fileName.replace(/\.pdf$/i, '')].slice(0, TITLE_LIMIT).join('');
    return v.parse(v.fallback(nameSchema(TITLE_LIMIT), t('common.untitled')), stem);
}

/** Stores the file's row, a note and its pages, or none of them. Gives the note's id. */
export function storeAsNote(pdf: ExaminedPdf, range: PageRange, place: Place): Promise<string> {
    const note = {
        place,
        title: titleOf(pdf),
        formats: formatsOf(pdf, range),
        sourcePdfId: pdf.id,
    };
    return write(async (sql) => {
        await insertPdf(sql, pdf);
        return insertNote(sql, note);
    });
}

/** Stores the file's row, which the open editor keeps from being swept until it has saved. */
export async function storeAsPages(pdf: ExaminedPdf, range: PageRange): Promise<PageFormat[]> {
    await write((sql) => insertPdf(sql, pdf));
    return formatsOf(pdf, range);
}
