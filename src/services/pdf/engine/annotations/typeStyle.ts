import { BLACK, type Annotation } from './Annotation';
import type { Lettering } from './lettering';

const AUTOMATIC_SIZE = 12;

/** The size, colour and alignment that typed text or a field asks for. */
export function typeStyleOf(annotation: Annotation): Omit<Lettering, 'text' | 'down'> {
    const operators = annotation.text('DA');
    const [, size] = /([\d.]+)\s+Tf/.exec(operators) ?? [];
    const [, rgb] = /((?:[\d.]+\s+){3})rg/.exec(operators) ?? [];
    return {
        font: 'Helvetica',
        size: Number(size) || AUTOMATIC_SIZE,
        colour: rgb ?? BLACK,
        across: annotation.api.EPDFAnnot_GetTextAlignment(annotation.handle) / 2,
    };
}
