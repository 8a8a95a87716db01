import fc from 'fast-check';
import { openRig, pageOf, TOP } from '../ink/rig';
import { BUTTON_HELD, ERASER_END, FINGER, Hand, line, PALM, PEN } from './hand';
import { strokeThrough } from './sheet';

// The pen keeps to the left and skin to the right, so that any ink shows whose it is.
const SKIN_SIDE = 300;
const PALM_SIDE = 2 * SKIN_SIDE;

const steps = fc.array(
    fc.record({
        actor: fc.constantFrom(PEN, PEN, BUTTON_HELD, BUTTON_HELD, ERASER_END, FINGER, PALM),
        does: fc.constantFrom('move', 'move', 'move', 'touch', 'touch', 'cancel'),
        x: fc.nat(200),
        y: fc.nat(200),
        pause: fc.constantFrom(0, 0, 0, 50, 150, 600),
    }),
    { maxLength: 60, size: 'max' },
);

/** A touch that shares the glass with the pen is a palm's, as is one that the system cancels. */
function traceOf(script) {
    const hand = new Hand();
    const contacts = new Map();
    const palms = new Set();

    for (const { actor, does, x, y, pause } of script) {
        const isPen = actor.kind === 'pen';
        const isDown = contacts.has(actor.id);
        if (!isDown && !isPen && does !== 'touch') continue;
        const inAir = { move: 'hover', touch: 'down', cancel: 'leave' };
        const phase = isDown ? { move: 'move', touch: 'up', cancel: 'cancel' }[does] : inAir[does];

        hand.wait(pause).report(actor, phase, { x: isPen ? x : SKIN_SIDE + x, y });
        if (phase === 'down') contacts.set(actor.id, []);
        contacts.get(actor.id)?.push(hand.samples.at(-1));
        for (const [id, samples] of contacts) {
            const cancelled = id === actor.id && phase === 'cancel';
            if (id !== PEN.id && (contacts.has(PEN.id) || cancelled)) palms.add(samples);
        }
        if (phase === 'up' || phase === 'cancel') contacts.delete(actor.id);
    }
    for (const actor of [PEN, FINGER, PALM]) if (contacts.has(actor.id)) hand.lift(actor);
    for (const sample of [...palms].flat()) sample.x += PALM_SIDE;
    return hand.report(PEN, 'leave', { x: 0, y: 0 }).samples;
}

test('any interleaving leaves no stuck state and no ink from a palm, and can be undone', async () => {
    const rules = fc.record({ fingerDraws: fc.boolean(), sideButtonErase: fc.boolean() });
    const modes = fc.constantFrom('stroke', 'part');
    const strokes = [40, 100, 160].map((y) =>
        strokeThrough([
            [0, y],
            [200, y],
        ]),
    );
    const before = pageOf(strokes);
    const size = { width: 4 * SKIN_SIDE, height: 1000 };
    const upwards = (x) => line({ x, y: 900 }, { x, y: 820 });

    await fc.assert(
        fc.asyncProperty(steps, rules, modes, async (script, chosen, eraserMode) => {
            const rig = openRig({ size, rules: chosen, eraserMode, loadPage: async () => before });
            const samples = traceOf(script);
            for (const sample of samples) {
                rig.stage.feed([sample]);
                // Zooming would carry one side's ink to the other.
                rig.engine.show(TOP);
            }
            await rig.heard();

            const said = (...types) => rig.events.filter(({ type }) => types.includes(type));
            const contacts = said('penDown', 'penUp').map(({ type }) => type);
            expect(contacts.join('')).toMatch(/^(penDownpenUp)*$/);
            expect(said('eraserHeld').at(-1)?.held).toBeFalsy();
            for (const path of rig.ink()) {
                const sides = new Set(path.map(({ x }) => Math.floor(x / SKIN_SIDE)));
                expect(chosen.fingerDraws ? [[0], [1]] : [[0]]).toContainEqual([...sides]);
            }

            // A finger draws or scrolls by 80 again, and then the pen writes.
            const hand = new Hand().wait(samples.at(-1).time + 1000).press(FINGER, upwards(400));
            rig.stage.feed(hand.wait(200).lift(FINGER).wait(1000).draw(PEN, upwards(0)).samples);
            await rig.heard();
            const scrolled = upwards(0).map(({ x, y }) => ({ x, y: y + 80 }));
            const written = chosen.fingerDraws ? [upwards(400), upwards(0)] : [scrolled];
            expect(rig.ink().slice(-written.length)).toEqual(written);

            while (rig.document.canUndo) rig.document.undo();
            expect(rig.strokes()).toEqual(before.strokes);
        }),
        { seed: 4, numRuns: 500 },
    );
});
