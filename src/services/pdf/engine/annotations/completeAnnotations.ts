import type { FontShelf } from '../fonts/FontShelf';
import { isWestern } from '../fonts/repertoire';
import { floatsAt, readString, withFloats, withMemory, type Pdfium } from '../pdfium';
import { BLACK, withAnnotations, type Annotation } from './Annotation';
import { letteringIn } from './lettering';
import { typeStyleOf } from './typeStyle';

const POINT_BYTES = 8;
const HELVETICA = 4;
const PLAIN_TEXT_SIZE = 10;
const STAMP_RED = '0.75 0 0';
/** Of a frame's shorter side. */
const FRAME_LINE = 0.05;
const DOT_LENGTH = 0.5;

function inkPaths({ api, handle }: Annotation): number[][] {
    return Array.from({ length: api.FPDFAnnot_GetInkListCount(handle) }, (_, path) => {
        const count = api.FPDFAnnot_GetInkListPath(handle, path, 0, 0);
        return withMemory(api, count * POINT_BYTES, (points) => {
            api.FPDFAnnot_GetInkListPath(handle, path, points, count);
            return floatsAt(api, points, count * 2);
        });
    });
}

/** PDFium leaves out a lone point, and clips to a rectangle that some apps get wrong. */
function mendInk(annotation: Annotation): void {
    const { api, handle } = annotation;
    let [left, top, right, bottom] = [Infinity, -Infinity, -Infinity, Infinity];
    for (const path of inkPaths(annotation)) {
        if (path.length === 2) {
            path.push(path[0]! + DOT_LENGTH, path[1]!);
            withFloats(api, path, (points) => api.FPDFAnnot_AddInkStroke(handle, points, 2));
        }
        for (let i = 0; i < path.length; i += 2) {
            left = Math.min(left, path[i]!);
            right = Math.max(right, path[i]!);
            top = Math.max(top, path[i + 1]!);
            bottom = Math.min(bottom, path[i + 1]!);
        }
    }
    if (left > right) return;
    withFloats(api, [left, top, right, bottom], (rect) => api.FPDFAnnot_SetRect(handle, rect));
}

function generate({ api, handle }: Annotation): boolean {
    return api.EPDFAnnot_GenerateAppearance(handle);
}

const ENTITIES: Readonly<Record<string, string>> = {
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
};

/** The words of typed text that is stored only as XHTML. */
function richText({ api, handle }: Annotation): string {
    return readString(api, (...to) => api.EPDFAnnot_GetRichContent(handle, ...to))
        .replace(/<\/p>|<br\b[^>]*>/g, '\n')
        .replace(/<[^>]*>/g, '')
        .replace(/&#(\d{1,6});|&(\w+);/g, (entity, code?: string, name = '') =>
            code ? String.fromCodePoint(Number(code)) : (ENTITIES[name] ?? entity),
        )
        .trim();
}

/** PDFium draws the frame, and the text too where it has the letters. */
function drawTypedText(annotation: Annotation, shelf: FontShelf): void {
    const { api, handle, box } = annotation;
    const text = annotation.text('Contents') || richText(annotation);
    annotation.setText('Contents', isWestern(text) ? text : '');
    if (!generate(annotation)) {
        // It fails where the annotation names no font, or the file's form lists none.
        api.EPDFAnnot_SetDefaultAppearance(handle, HELVETICA, PLAIN_TEXT_SIZE, 0, 0, 0);
        generate(annotation);
    }
    if (isWestern(text)) return;
    const letters = letteringIn(box, { ...typeStyleOf(annotation), text, down: 0 }, shelf);
    annotation.drawing = `q ${annotation.drawing} Q ${letters}`;
}

function drawFramed(annotation: Annotation, text: string, colour: string, shelf: FontShelf): void {
    const { x, y, width, height } = annotation.box;
    const line = Math.min(width, height) * FRAME_LINE;
    const frame = [x + line / 2, y + line / 2, width - line, height - line];
    const inside = { x: x + line, y: y + line, width: width - 2 * line, height: height - 2 * line };
    const lettering = {
        text,
        font: 'Helvetica-Bold',
        colour,
        size: height,
        across: 0.5,
        down: 0.5,
    } as const;
    annotation.drawing = `${colour} RG ${line} w ${frame.join(' ')} re S ${letteringIn(inside, lettering, shelf)}`;
}

/** A stamp's name is its words run together, with a prefix in some of Acrobat's sets. */
function drawStamp(annotation: Annotation, shelf: FontShelf): void {
    const name = annotation.text('Name') || 'Draft';
    const words = name.replace(/^S[BH](?=[A-Z])/, '').replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
    drawFramed(annotation, words.toUpperCase(), annotation.colour ?? STAMP_RED, shelf);
}

type Complete = (annotation: Annotation, shelf: FontShelf) => void;

const marker =
    (sign: string): Complete =>
    (annotation, shelf) =>
        drawFramed(annotation, sign, annotation.colour ?? BLACK, shelf);

/** By subtype. PDFium draws the other kinds itself, or they have nothing to show. */
const COMPLETIONS = new Map<string, Complete>([
    ['Ink', mendInk],
    ['Line', generate],
    ['Polygon', generate],
    ['PolyLine', generate],
    ['FreeText', drawTypedText],
    ['Stamp', drawStamp],
    ['FileAttachment', marker('📎')],
    ['Sound', marker('♫')],
    ['Movie', marker('►')],
    ['RichMedia', marker('►')],
    ['3D', marker('3D')],
]);

/** Makes drawable the annotations that another app stored without a drawing of their own. */
export function completeAnnotations(api: Pdfium, page: number, shelf: FontShelf): void {
    withAnnotations(api, page, (annotations) => {
        for (const annotation of annotations) {
            if (!annotation.hasDrawing) COMPLETIONS.get(annotation.subtype)?.(annotation, shelf);
        }
    });
}
