import { createInputMachine } from '@/page/input/inputMachine';
import { added } from '@/page/model/edit';
import { createEraser } from '@/page/tools/eraser';
import { sheetWith, strokeThrough } from './sheet';

/**
 * The real input machine, eraser and document, joined by the least that can stand in for the
 * editor's canvas. It throws on intents that come out of turn.
 */
export async function openDesk(rules, { mode = 'stroke', strokes = [] } = {}) {
    const sheet = await sheetWith(strokes);
    const { document, page } = sheet;
    let written = strokes.length;
    let gesture = null;
    let editBeforeMark;
    let grabbedAt = null;

    const write = (first) => {
        const path = [first];
        return {
            extend: (more) => path.push(...more),
            cancel() {},
            end() {
                const samples = path.map(({ x, y, pressure }) => [x, y, pressure]);
                document.commit([added('stroke', strokeThrough(samples, { order: written++ }))]);
            },
        };
    };
    const onPage = ({ x, y, pressure }) => ({ x: x - desk.view.x, y: y - desk.view.y, pressure });
    const close = (how) => {
        gesture[how]();
        gesture = null;
    };

    const effects = {
        begin(intent) {
            if (gesture || desk.viewHeld) throw new Error('A mark began out of turn');
            const at = onPage(intent);
            editBeforeMark = document.lastEdit;
            gesture =
                intent.erase || desk.eraserChosen
                    ? createEraser({ mode, size: 'medium' }).begin({ document, page, at, zoom: 1 })
                    : write(at);
        },
        extend: (intent) => gesture.extend([onPage(intent)]),
        end() {
            close('end');
            desk.retractable = document.lastEdit !== editBeforeMark;
        },
        cancel: () => close('cancel'),
        retract: () => desk.retractable && document.retract(),
        grabView() {
            if (gesture || desk.viewHeld) throw new Error('The view was grabbed out of turn');
            desk.viewHeld = true;
            grabbedAt = desk.view;
        },
        moveView: ({ dx, dy }) => (desk.view = { x: desk.view.x + dx, y: desk.view.y + dy }),
        releaseView: () => (desk.viewHeld = false),
        restoreView: () => (desk.view = grabbedAt),
        eraserHeld: ({ held }) => (desk.eraserHeld = held),
    };

    const machine = createInputMachine({ sideButtonErase: true, ...rules }, (intent) =>
        effects[intent.type]?.(intent),
    );
    const desk = {
        ...sheet,
        view: { x: 0, y: 0 },
        viewHeld: false,
        eraserHeld: false,
        eraserChosen: false,
        retractable: false,
        isMarking: () => gesture !== null,
        feed: (samples) => samples.forEach(machine.feed),
        ink: () =>
            sheet.content().strokes.map(({ points }) =>
                Array.from({ length: points.length / 3 }, (_, i) => ({
                    x: points[i * 3],
                    y: points[i * 3 + 1],
                })),
            ),
    };
    return desk;
}
