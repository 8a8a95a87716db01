import * as v from 'valibot';
import { ElementBody, elementText, type PageElement } from '@/page/model/element';
import { PAPER_STYLES, type Page } from '@/page/model/page';
import { packPoints, unpackPoints } from '@/page/model/points';
import { inkBounds, type Nib, type Stroke } from '@/page/model/stroke';
import { LINE_ALIGNMENTS, LINE_STYLES, type TextLine } from '@/page/model/textLine';
import { HIGHLIGHT_TOKENS, INK_TOKENS } from '@/theme/pagePalette';
import { foldText } from './fold';
import type { SqlValue } from './sql';

// Records to rows and back. A reader gives null for a damaged row, so that it costs only itself.

export type Row = Readonly<Record<string, SqlValue>>;

const finite = v.pipe(v.number(), v.finite());
const length = v.pipe(finite, v.gtValue(0));

export function pageRow(page: Page): Row {
    return {
        id: page.id,
        note_id: page.noteId,
        page_index: page.index,
        paper_style: page.paperStyle,
        pdf_id: page.pdfPageRef?.pdfId ?? null,
        pdf_page: page.pdfPageRef?.pageNumber ?? null,
        width: page.width,
        height: page.height,
    };
}

const PageRow = v.object({
    id: v.string(),
    note_id: v.string(),
    page_index: finite,
    // Unknown paper is no reason to hide what is written on it.
    paper_style: v.fallback(v.picklist(PAPER_STYLES), 'blank'),
    pdf_id: v.nullable(v.string()),
    pdf_page: v.nullable(finite),
    width: length,
    height: length,
});

export function readPage(stored: Row): Page | null {
    const { success, output: row } = v.safeParse(PageRow, stored);
    if (!success) return null;
    return {
        id: row.id,
        noteId: row.note_id,
        index: row.page_index,
        paperStyle: row.paper_style,
        pdfPageRef:
            row.pdf_id && row.pdf_page ? { pdfId: row.pdf_id, pageNumber: row.pdf_page } : null,
        width: row.width,
        height: row.height,
    };
}

export function strokeRow(stroke: Stroke): Row {
    return {
        id: stroke.id,
        page_id: stroke.pageId,
        paint_order: stroke.order,
        tool: stroke.tool,
        colour_token: stroke.colourToken,
        width: stroke.width,
        points: packPoints(stroke.points),
        created_at: stroke.createdAt,
        recording_id: stroke.audio?.recordingId ?? null,
        audio_offset_ms: stroke.audio?.offsetMs ?? null,
    };
}

const TOOL_OF_TOKEN = new Map<unknown, Nib['tool']>([
    ...INK_TOKENS.map((token) => [token, 'pen'] as const),
    ...HIGHLIGHT_TOKENS.map((token) => [token, 'highlighter'] as const),
]);

// Checked without a schema, since a page has thousands of these.
export function readStroke(row: Row, pageId: string): Stroke | null {
    const { tool, colour_token: colourToken, width, paint_order: order } = row;
    if (TOOL_OF_TOKEN.get(colourToken) !== tool || typeof order !== 'number') return null;
    if (typeof width !== 'number' || !(width > 0 && width < Infinity)) return null;
    const points = ArrayBuffer.isView(row.points) ? unpackPoints(row.points) : null;
    if (!points) return null;
    const nib = { tool, colourToken, width } as Nib;
    return Object.assign(nib, {
        id: String(row.id),
        pageId,
        order,
        points,
        createdAt: Number(row.created_at),
        audio: row.recording_id
            ? { recordingId: String(row.recording_id), offsetMs: Number(row.audio_offset_ms) }
            : null,
        bounds: inkBounds(nib, points),
    });
}

export function elementRow(element: PageElement): Row {
    const { x, y, w, h } = element.frame;
    const text = elementText(element);
    return {
        id: element.id,
        page_id: element.pageId,
        type: element.type,
        x,
        y,
        w,
        h,
        z: element.z,
        payload: JSON.stringify(element.payload),
        text,
        folded: foldText(text),
    };
}

const ElementRow = v.object({
    id: v.string(),
    type: v.string(),
    x: finite,
    y: finite,
    w: finite,
    h: finite,
    z: finite,
    payload: v.pipe(v.string(), v.parseJson()),
});

export function readElement(stored: Row, pageId: string): PageElement | null {
    const row = v.safeParse(ElementRow, stored);
    if (!row.success) return null;
    const { id, type, payload, x, y, w, h, z } = row.output;
    const body = v.safeParse(ElementBody, { type, payload });
    return body.success ? { ...body.output, id, pageId, frame: { x, y, w, h }, z } : null;
}

export function lineRow(line: TextLine): Row {
    return {
        id: line.id,
        page_id: line.pageId,
        line_order: line.order,
        text: line.text,
        folded: foldText(line.text),
        style: line.style,
        align: line.align,
        list_start: line.listStart ?? null,
        colour_token: line.colourToken,
    };
}

const LineRow = v.object({
    id: v.string(),
    line_order: finite,
    text: v.string(),
    style: v.picklist(LINE_STYLES),
    align: v.picklist(LINE_ALIGNMENTS),
    list_start: v.nullable(finite),
    colour_token: v.picklist(INK_TOKENS),
});

export function readLine(stored: Row, pageId: string): TextLine | null {
    const { success, output: row } = v.safeParse(LineRow, stored);
    if (!success) return null;
    const { id, text, style, align, line_order: order, colour_token: colourToken } = row;
    return {
        id,
        pageId,
        order,
        text,
        style,
        align,
        colourToken,
        listStart: row.list_start ?? undefined,
    };
}
