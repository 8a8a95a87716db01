import { openRig, pageOf, pen } from '../ink/rig';
import { ACROSS, STYLUS_CASES, UPRIGHTS } from './cases';
import { BUTTON_HELD, FINGER, Hand, PEN } from './hand';
import { android, callsOf, ios, unpatched } from './phonePayloads';
import { mountPhoneSurface } from './phoneSurface';
import { strokeThrough } from './sheet';

/** Plays a trace into a fresh editor, as the platform would deliver it. */
async function play({ samples }, platform, options) {
    const rig = openRig({ size: { width: 200, height: 150 }, ...options });
    const surface = mountPhoneSurface(rig.stage.feed);
    for (const call of callsOf(samples, platform)) {
        const { kind, phase, sideButton, eraserEnd } = call.sample;
        // With no button to hold, the user of an Apple Pencil picks the Eraser for that contact.
        if (platform === ios && kind === 'pen' && phase === 'down')
            rig.choose(sideButton || eraserEnd ? null : pen());
        surface.deliver(call);
    }
    expect(surface.isActive).toBe(false);
    await rig.heard();
    rig.drawFrame();
    await rig.engine.close();
    const last = (type) => rig.events.findLast((event) => event.type === type);
    return { ...rig, scrolled: -last('view').view.y || 0, eraserHeld: !!last('eraserHeld')?.held };
}

describe.each([
    ['Android', android(32)],
    ['Android, second button', android(64)],
    ['Android, older pen', android(2)],
    ['iOS', ios],
])('%s', (_, platform) => {
    test.each(STYLUS_CASES)('$name', async ({ trace, ink, pencilInk = ink }) => {
        for (const fingerDraws of [true, false]) {
            const rig = await play(trace, platform, { rules: { fingerDraws } });

            expect(rig.ink()).toEqual(platform === ios ? pencilInk : ink);
            expect([rig.scrolled, rig.eraserHeld]).toEqual([0, false]);
        }
    });

    test('S7: a finger either draws or scrolls', async () => {
        const upwards = [...UPRIGHTS[0]].reverse();
        const trace = new Hand().press(FINGER, upwards).wait(200).lift(FINGER);
        const drawing = await play(trace, platform, { rules: { fingerDraws: true } });
        const scrolling = await play(trace, platform, { rules: { fingerDraws: false } });

        expect([drawing.ink(), drawing.scrolled]).toEqual([[upwards], 0]);
        expect([scrolling.ink(), scrolling.scrolled]).toEqual([[], 80]);
    });

    test.each([
        ['stroke', 0],
        ['part', 6],
    ])('S8: one undo restores order and audio offsets, in %s mode', async (mode, left) => {
        const strokes = UPRIGHTS.map((path, i) =>
            strokeThrough(
                path.map(({ x, y }) => [x, y]),
                { audio: { recordingId: 'lecture', offsetMs: 1000 * i } },
            ),
        );
        const before = pageOf(strokes);
        const rig = await play(new Hand().draw(BUTTON_HELD, ACROSS), platform, {
            eraserMode: mode,
            loadPage: async () => before,
        });
        expect(rig.ink()).toHaveLength(left);
        rig.document.undo();

        expect(rig.strokes()).toEqual(before.strokes);
        expect(rig.document.canUndo).toBe(false);
    });
});

test.each([PEN, FINGER])('a $kind still writes without the patch', async (actor) => {
    const rig = await play(new Hand().draw(actor, ACROSS), unpatched, {});

    // Only the batched samples are lost.
    expect(rig.ink()).toEqual([[0, 3, 6, 8].map((i) => ACROSS[i])]);
});
