import { bundledFonts } from '@test/compose/fonts';
import { openNote } from '@test/compose/note';
import { added } from '../model/edit';
import { createElement } from '../model/element';
import { arrangeTool } from './arrange';
import { Selection } from './Selection';
import { shapeTool } from './shape';

async function begin() {
    await bundledFonts.load('');
    const { document } = await openNote();
    const page = document.pages[0];
    const selection = new Selection(document, bundledFonts);
    const press = (tool, [x, y], ...path) => {
        const gesture = tool.begin({ document, page, at: { x, y }, zoom: 1 });
        for (const [x, y] of path) gesture.extend([{ x, y }]);
        return gesture;
    };
    return {
        document,
        selection,
        press,
        use: (tool, from, ...path) => press(tool, from, ...path).end(),
        elements: () => document.contentOf(page.id).elements,
        select: arrangeTool(selection),
        placing: (type) => arrangeTool(selection, { type, colourToken: 'ink-blue' }),
    };
}

const degreesOf = ({ frame }) => (Math.atan2(frame.h, frame.w) * 180) / Math.PI;
const towards = (degrees) => [
    300 + 200 * Math.cos((degrees * Math.PI) / 180),
    300 + 200 * Math.sin((degrees * Math.PI) / 180),
];

test.each([
    [41, 45],
    [49, 45],
    [40, 40],
    [-133, -135],
    [3, 0],
])('an arrow drawn or resized at %d° lies at %d°', async (drawn, stored) => {
    const { use, elements, select } = await begin();
    use(shapeTool('arrow', 'ink-dark'), [300, 300], towards(drawn));
    use(shapeTool('line', 'ink-dark'), [300, 300], towards(110));
    use(select, towards(110));
    use(select, towards(110), towards(drawn));
    for (const element of elements()) expect(degreesOf(element)).toBeCloseTo(stored);
});

test('a drawn shape is one undo step, and a cancelled one leaves nothing', async () => {
    const { document, use, press, elements } = await begin();
    press(shapeTool('star', 'ink-dark'), [10, 10], [90, 90]).cancel();
    use(shapeTool('star', 'ink-dark'), [200, 200], [150, 150], [100, -50]);
    expect(elements().map(({ frame }) => frame)).toEqual([{ x: 100, y: 0, w: 100, h: 200 }]);
    document.undo();
    expect([elements(), document.canUndo]).toEqual([[], false]);
});

test('a photo moves within its page, keeps its proportions, and is deleted', async () => {
    const { document, selection, use, select, elements } = await begin();
    const body = { type: 'image', payload: { filePath: 'photos/a.jpeg' } } as const;
    const frame = { x: 100, y: 100, w: 200, h: 100 };
    document.commit([added('element', createElement(body, document.pages[0].id, frame, []))]);
    use(select, [200, 150], [100, 150], [0, 250]);
    expect(elements()[0].frame).toEqual({ x: 0, y: 200, w: 200, h: 100 });
    use(select, [200, 300], [400, 700]);
    expect(elements()[0].frame).toEqual({ x: 0, y: 200, w: 400, h: 200 });
    selection.remove();
    expect([elements(), selection.current]).toEqual([[], null]);
    for (let i = 0; i < 3; i++) document.undo();
    expect(elements()[0].frame).toEqual(frame);
});

test('a shape inside a later one can still be selected', async () => {
    const { selection, use, select } = await begin();
    use(shapeTool('star', 'ink-dark'), [200, 200]);
    use(shapeTool('rectangle', 'ink-dark'), [50, 50], [400, 400]);
    use(select, [200, 200]);
    expect(selection.current.element.payload.kind).toBe('star');
});

test('a text box grows and shrinks with its text, and never hides any', async () => {
    const { document, selection, use, placing, elements } = await begin();
    use(placing('textbox'), [106, 115]);
    selection.type('one\r\ntwo\nthree');
    expect(elements()[0].frame).toEqual({ x: 100, y: 100, w: 220, h: 78 });
    selection.type('several short words');
    expect(elements()[0].frame.h).toBe(30);
    expect(selection.type('line\n'.repeat(40))).toBe(false);
    use(placing('textbox'), [320, 130], [175, 105]);
    expect(elements()[0]).toMatchObject({
        frame: { w: 75, h: 78 },
        payload: { text: 'several short words' },
    });
    document.undo();
    document.undo();
    expect(elements()).toEqual([]);
});

test('a text box left empty leaves no element and no undo step', async () => {
    const { document, use, placing, elements } = await begin();
    use(placing('textbox'), [100, 100]);
    use(placing('textbox'), [100, 500]);
    expect([elements(), document.canUndo]).toEqual([[], false]);
});

test('rows and columns are added and removed at the cell being typed in', async () => {
    const { document, selection, use, placing, elements } = await begin();
    use(placing('table'), [106, 115]);
    selection.type('a');
    use(placing('table'), [260, 145]);
    selection.type('b');
    selection.changeTable('addColumn');
    use(placing('table'), [150, 175]);
    selection.changeTable('removeRow');
    expect(elements()[0]).toMatchObject({ frame: { w: 440, h: 60 } });
    expect(elements()[0].payload.cells).toEqual([
        ['a', '', '', ''],
        ['', 'b', '', ''],
    ]);
    expect(selection.current.cell).toBeNull();
    document.undo();
    expect(elements()[0].payload.cells).toHaveLength(3);

    for (const change of ['addRow', 'addColumn'] as const) while (selection.changeTable(change));
    const { x, y, w, h } = elements()[0].frame;
    expect([x, y + h, w]).toEqual([0, 842, 595]);
});
