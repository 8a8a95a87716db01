import type { FontShelf } from '../fonts/FontShelf';
import { isWestern } from '../fonts/repertoire';
import { readString, type Pdfium } from '../pdfium';
import { withAnnotations, type Annotation } from './Annotation';
import { letteringIn } from './lettering';
import { typeStyleOf } from './typeStyle';

const FIELD = { checkBox: 2, radioButton: 3, comboBox: 4, text: 6 };
const FLAG = { multiline: 1 << 12, password: 1 << 13 };

/** PDFium sets a value in one Western font, so one in other letters is set again over its frame. */
function redrawValue(field: Annotation, form: number, shelf: FontShelf): void {
    const { api, handle, box } = field;
    const text = readString(api, (...to) => api.FPDFAnnot_GetFormFieldValue(form, handle, ...to));
    const flags = api.FPDFAnnot_GetFormFieldFlags(form, handle);
    if (isWestern(text) || flags & FLAG.password) return;
    const [frame] = field.drawing.split(/\/Tx BMC|\bBT\b/);
    const down = flags & FLAG.multiline ? 0 : 0.5;
    const letters = letteringIn(box, { ...typeStyleOf(field), text, down }, shelf);
    field.drawing = `q 1 0 0 1 ${box.x} ${box.y} cm ${frame} Q ${letters}`;
}

/** PDFium names the chosen state that it draws "Yes", or by the button's place in its group. */
function showIfChosen(field: Annotation, form: number): void {
    if (['', 'Off'].includes(field.text('AS'))) return;
    for (const state of ['Yes', field.api.FPDFAnnot_GetFormControlIndex(form, field.handle)]) {
        if (!field.drawing) field.setText('AS', String(state));
    }
}

/** Has PDFium draw the page's form fields, and finishes those that it draws without their value. */
export function completeFields(
    api: Pdfium,
    page: number,
    shelf: FontShelf,
    startForm: () => number,
): void {
    withAnnotations(api, page, (annotations) => {
        const fields = annotations
            .filter(({ subtype }) => subtype === 'Widget')
            .map((field) => ({
                field,
                stored: field.drawing,
                bare: !api.FPDFAnnot_HasKey(field.handle, 'AP'),
            }));
        if (fields.length === 0) return;
        const form = startForm();
        api.FORM_OnAfterLoadPage(page, form);
        for (const { field, stored, bare } of fields) {
            const type = api.FPDFAnnot_GetFormFieldType(form, field.handle);
            if (type === FIELD.checkBox || type === FIELD.radioButton) {
                if (bare) showIfChosen(field, form);
            } else if (type === FIELD.text || type === FIELD.comboBox) {
                if (bare || field.drawing !== stored) redrawValue(field, form, shelf);
            }
        }
    });
}
