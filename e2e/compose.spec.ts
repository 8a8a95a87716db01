import { join } from 'node:path';
import { unpackPoints } from '../src/page/model/points';
import { button, expect, openTab, press, startWriting, stored, test } from './support';
import {
    addPhoto,
    difference,
    look,
    makeJpeg,
    restart,
    settledLook,
    storedElements,
    storedLines,
    storedSize,
    typedLine,
} from './support/compose';
import { Glass, line, PEN } from './support/pen';

const isDark = (r, g, b) => Math.max(r, g, b) < 110;
const isRed = (r, g, b) => r > 230 && g + b < 60;
const isYellow = (r, g, b) => r > 230 && g > 200 && b < 140;

const marks = async (page, isWanted, area?) => (await look(page)).extentOf(isWanted, area);
const degrees = (across, down) => Math.round((Math.atan2(down, across) * 1800) / Math.PI) / 10;

function lineAt(angle, from) {
    const turn = (angle * Math.PI) / 180;
    return line(from, { x: from.x + 300 * Math.cos(turn), y: from.y + 300 * Math.sin(turn) }, 3);
}

async function expectSameAfterRestart(page) {
    await press(page, 'Pen');
    const before = await settledLook(page);
    await restart(page);
    await expect.poll(async () => difference(await look(page), before)).toBeLessThan(0.05);
}

test('check 5: a line drawn at 43° with the ruler is stored at 45°', async ({ page }) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    await press(page, 'Ruler');
    for (const [i, angle] of [43, 41, 49, 40].entries()) {
        await glass.draw(lineAt(angle, { x: 150 + 150 * i, y: 100 }));
    }
    const angles = async () =>
        (await stored(page, 'SELECT hex(points) AS hex FROM strokes ORDER BY paint_order')).map(
            ({ hex }) => {
                const points = unpackPoints(Buffer.from(hex, 'hex'));
                return degrees(points.at(-3) - points[0], points.at(-2) - points[1]);
            },
        );
    await expect.poll(angles).toEqual([45, 45, 45, 40]);
});

test('typed lines are styled, joined, flowed and undone, and stay put', async ({ page }) => {
    await startWriting(page);
    const { keyboard } = page;
    await press(page, 'Keyboard');
    await expect(typedLine(page)).toBeFocused();
    const paragraph = `Café 細胞 خلية 😀 ${'The nucleus divides into two. '.repeat(5)}`;
    await keyboard.insertText(paragraph);
    await page.waitForFunction(() =>
        [...document.fonts].some((f) => f.family.includes('SC') && f.status === 'loaded'),
    );
    const editing = (await settledLook(page)).extentOf(isDark);
    await press(page, 'Pen');
    await expect
        .poll(async () => {
            const painted = await marks(page, isDark);
            const edges = ['left', 'top', 'right', 'bottom'];
            return Math.max(...edges.map((edge) => Math.abs(painted[edge] - editing[edge])));
        })
        .toBeLessThanOrEqual(2);

    await press(page, 'Keyboard');
    await expect(typedLine(page)).toBeFocused();
    await keyboard.type('\nPhses');
    for (const choice of ['Heading 2', 'Align centre', 'Blue']) await press(page, choice);
    for (const key of [
        'Home',
        'ArrowRight',
        'ArrowRight',
        'Enter',
        'Backspace',
        'a',
        'End',
        'Enter',
    ]) {
        await keyboard.press(key);
    }
    await press(page, 'Numbered list');
    await keyboard.insertText(Array.from({ length: 40 }, (_, i) => `step ${i + 1}`).join('\r\n'));
    await expect(page.getByTestId('page-number')).toHaveText('2 / 2');
    await expect(typedLine(page)).toHaveValue('step 40');
    await expect(typedLine(page)).toBeInViewport({ ratio: 1 });
    await expect.poll(async () => (await storedLines(page)).length).toBe(42);
    const lines = await storedLines(page);
    expect(lines.slice(0, 2)).toMatchObject([
        { text: paragraph, style: 'body' },
        { text: 'Phases', style: 'h2', align: 'centre', colour: 'ink-blue' },
    ]);
    expect(lines.find((each) => each.page === 1)).toMatchObject({ text: 'step 28', start: 28 });

    await press(page, 'Undo');
    await expect(page.getByTestId('page-number')).toHaveText('1 / 1');
    await press(page, 'Redo');
    await expect(page.getByTestId('page-number')).toHaveText(/ \/ 2/);
    await expectSameAfterRestart(page);
    expect(await storedLines(page)).toEqual(lines);
});

test('boxes, tables, shapes and paper are made, changed and kept', async ({ page }) => {
    await startWriting(page);
    const glass = await Glass.of(page);
    const { keyboard } = page;

    await press(page, 'Text box');
    await glass.tap({ x: 150, y: 100 });
    await expect(page.getByRole('textbox', { name: 'Text in the box' })).toBeFocused();
    await keyboard.insertText('Remember');

    await press(page, 'Table');
    await glass.tap({ x: 150, y: 250 }, PEN);
    await expect(page.getByRole('textbox', { name: 'Row 1, column 1' })).toBeFocused();
    for (const key of ['a', 'Tab', 'b']) await keyboard.press(key);
    for (const change of ['Add row', 'Add column']) await press(page, change);
    // Into the new column, which is then the one that goes.
    await keyboard.press('Tab');
    await press(page, 'Remove column');

    await press(page, 'Shape');
    await press(page, 'Arrow');
    await glass.draw(lineAt(43, { x: 780, y: 60 }));
    await press(page, 'Star');
    await press(page, 'Buy');
    await expect(button(page, 'Star')).toHaveAttribute('aria-pressed', 'true');
    await glass.draw(line({ x: 850, y: 400 }, { x: 950, y: 500 }, 2));

    await press(page, 'Select');
    await glass.draw(line({ x: 900, y: 450 }, { x: 900, y: 400 }, 2));
    await glass.draw(line({ x: 950, y: 450 }, { x: 1050, y: 450 }, 2));
    await press(page, 'Delete shape');
    await press(page, 'Undo');

    await press(page, 'Pen');
    const plain = (await settledLook(page)).extentOf(isDark).count;
    await press(page, 'Highlighter');
    await glass.draw(line({ x: 120, y: 100 }, { x: 900, y: 100 }, 3));
    await glass.draw(line({ x: 120, y: 250 }, { x: 1050, y: 250 }, 3));
    await expect.poll(async () => (await marks(page, isYellow)).bottom).toBeGreaterThan(250);
    expect((await marks(page, isDark)).count).toBeGreaterThanOrEqual(plain);

    await press(page, 'Paper style');
    await press(page, 'Whole note');
    await press(page, 'Cornell');
    await expectSameAfterRestart(page);
    const [box, table, arrow, star] = await storedElements(page);
    expect(box.text).toBe('Remember');
    expect(table.cells).toEqual([['a', 'b', ''], ...Array(3).fill(['', '', ''])]);
    expect([arrow.kind, degrees(arrow.w, arrow.h)]).toEqual(['arrow', 45]);
    expect([star.kind, Math.round(star.w / star.h)]).toEqual(['star', 2]);
    const papers = 'SELECT paper_style FROM notes UNION SELECT paper_style FROM pages';
    expect(await stored(page, papers)).toEqual([{ paper_style: 'cornell' }]);
});

test('a huge turned photo comes in upright, and ink on it is readable in Dark', async ({
    page,
}) => {
    await openTab(page, 'Settings');
    await press(page, 'Dark');
    await startWriting(page);
    await addPhoto(page, {
        name: 'essay.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('Essay'),
    });
    await expect(page.getByText('isn’t a picture')).toBeVisible();

    await addPhoto(page, await makeJpeg(page, 8660, 5774, 6));
    await button(page, 'Delete photo').waitFor();
    await expect.poll(async () => (await marks(page, isRed)).count).toBeGreaterThan(5000);
    const red = (await settledLook(page)).extentOf(isRed);
    const white = { x: red.left - 100, y: red.bottom + 60 };
    expect((await look(page)).at(white.x, white.y)).toEqual([255, 255, 255]);
    await press(page, 'Pen');
    await (await Glass.of(page)).draw(line(white, { ...white, x: white.x + 150 }, 3));
    await expect
        .poll(async () => isDark(...(await look(page)).at(white.x + 70, white.y)))
        .toBe(true);

    await expectSameAfterRestart(page);
    const [photo] = await storedElements(page);
    expect(await storedSize(page, photo.filePath)).toEqual([1365, 2048]);
});

test('the sample photos are upright', async ({ page }) => {
    const samples = process.env.SAMPLES_DIR;
    test.skip(!samples, 'SAMPLES_DIR is not set');
    await startWriting(page);
    const looks = [];
    for (const name of [
        'landscape-exif-orientation-3',
        'landscape-exif-orientation-8',
        'portrait-exif-orientation-6',
    ]) {
        await addPhoto(page, join(samples, 'photo', `${name}.jpg`));
        await expect.poll(async () => (await storedElements(page)).length).toBe(looks.length + 1);
        looks.push(await settledLook(page));
    }
    const shapes = (await storedElements(page)).map(({ w, h }) => (w / h).toFixed(2));
    expect(shapes).toEqual(['1.50', '1.50', '0.67']);
    // The two landscapes are one picture, stored two ways.
    expect(difference(looks[0], looks[1])).toBeLessThan(2);
});
