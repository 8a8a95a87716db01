import { ACROSS, STYLUS_CASES, UPRIGHTS } from './cases';
import { openDesk } from './desk';
import { BUTTON_HELD, FINGER, Hand, PEN } from './hand';
import { android, callsOf, ios, unpatched } from './phonePayloads';
import { mountPhoneSurface } from './phoneSurface';
import { strokeThrough } from './sheet';

function play(desk, { samples }, platform) {
    const surface = mountPhoneSurface(desk.feed);
    for (const call of callsOf(samples, platform)) {
        const { kind, phase, sideButton, eraserEnd } = call.sample;
        // With no button to hold, the user of an Apple Pencil picks the Eraser for that contact.
        if (platform === ios && kind === 'pen' && phase === 'down') {
            desk.eraserChosen = sideButton || eraserEnd;
        }
        surface.deliver(call);
    }
    expect(surface.isActive).toBe(false);
}

describe.each([
    ['Android', android(32)],
    ['Android, second button', android(64)],
    ['Android, older pen', android(2)],
    ['iOS', ios],
])('%s', (_, platform) => {
    test.each(STYLUS_CASES)('$name', async ({ trace, ink, pencilInk = ink }) => {
        for (const fingerDraws of [true, false]) {
            const desk = await openDesk({ fingerDraws });
            play(desk, trace, platform);

            expect(desk.ink()).toEqual(platform === ios ? pencilInk : ink);
            expect(desk).toMatchObject({ view: { x: 0, y: 0 }, eraserHeld: false });
        }
    });

    test('S7: a finger either draws or scrolls', async () => {
        const drawing = await openDesk({ fingerDraws: true });
        const scrolling = await openDesk({ fingerDraws: false });
        for (const desk of [drawing, scrolling])
            play(desk, new Hand().draw(FINGER, ACROSS), platform);

        expect([drawing.ink(), drawing.view.x]).toEqual([[ACROSS], 0]);
        expect([scrolling.ink(), scrolling.view.x]).toEqual([[], 160]);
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
        const desk = await openDesk({ fingerDraws: false }, { mode, strokes });
        const before = desk.content();

        play(desk, new Hand().draw(BUTTON_HELD, ACROSS), platform);
        expect(desk.ink()).toHaveLength(left);
        desk.document.undo();

        expect(desk.content()).toEqual(before);
        expect(desk.document.canUndo).toBe(false);
    });
});

test.each([PEN, FINGER])('a $kind still writes without the patch', async (actor) => {
    const desk = await openDesk({ fingerDraws: true });
    play(desk, new Hand().draw(actor, ACROSS), unpatched);

    // Only the batched samples are lost.
    expect(desk.ink()).toEqual([[0, 3, 6, 8].map((i) => ACROSS[i])]);
});
