import { readFile } from 'node:fs/promises';
import { expect, openTab, press, test } from './support';
import { BUTTON_HELD, ERASER_END, Glass, Hand, line, PALM, PEN } from './support/pen';

test('the test pad shows what a pen reports, and shares it as a trace', async ({ page }) => {
    const tile = (name) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();
    const path = line({ x: 40, y: 90 }, { x: 280, y: 170 }, 24);
    await openTab(page, 'Settings');
    await press(page, 'Stylus test pad');
    const glass = await Glass.of(page, 'stylus-pad');

    await glass.play(
        new Hand().press(PALM, [{ x: 300, y: 260 }]).press({ ...PEN, pressure: 0.75 }, path),
    );
    await Promise.all(
        ['Type: Stylus', 'Pressure: 0.75', 'Buttons: None', 'The app would: Write'].map(tile),
    );
    await glass.play(new Hand().move(BUTTON_HELD, line({ x: 280, y: 200 }, { x: 40, y: 200 })));
    await Promise.all(['Buttons: Side button', 'The app would: Erase'].map(tile));
    await glass.play(
        new Hand().report(PEN, 'up', { x: 40, y: 200 }).report(PALM, 'up', { x: 300, y: 260 }),
    );
    await glass.draw(
        [
            { x: 40, y: 240 },
            { x: 200, y: 240 },
        ],
        ERASER_END,
    );

    const download = page.waitForEvent('download');
    await press(page, 'Share trace');
    const trace = JSON.parse(await readFile(await (await download).path(), 'utf8'));

    expect(trace.actions).toEqual(['write', 'takeBack', 'write', 'erase', 'erase']);
    const written = trace.samples.filter((sample) => sample.pressure === 0.75);
    expect(written).toMatchObject(
        path.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
    );
});
