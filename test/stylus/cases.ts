import type { Point } from '../../src/page/model/geometry';
import { BUTTON_HELD, ERASER_END, Hand, line, PALM, PEN } from './hand';

/** A fault that users of other notebooks have met. Each fits a patch of glass 200 by 150. */
export interface StylusCase {
    name: string;
    trace: Hand;
    /** The strokes that must be stored afterwards, in order, in screen units. */
    ink: Point[][];
    /** What Apple Pencil leaves instead, where a button changes in mid-stroke: it has none. */
    pencilInk?: Point[][];
}

const row = (y: number, from = 10, to = 170) => line({ x: from, y }, { x: to, y });
const upright = (x: number) => line({ x, y: 20 }, { x, y: 100 });

export const UPRIGHTS = [upright(50), upright(90), upright(130)];
export const ACROSS = row(60);
const BELOW = row(130);
const PALM_DRIFT = line({ x: 190, y: 140 }, { x: 190, y: 120 }, 4);
const LETTERS = [20, 50, 80, 110, 140].map(upright);

function written(paths: Point[][], hand = new Hand()): Hand {
    for (const path of paths) hand.draw(PEN, path).wait(150);
    return hand;
}

function interleaved(hand: Hand): Hand {
    ACROSS.slice(1).forEach((at, i) => hand.move(PEN, [at]).move(PALM, [{ x: 190 - i, y: 130 }]));
    return hand;
}

export const STYLUS_CASES: StylusCase[] = [
    {
        name: 'S1: hover, press, touch and cross three strokes in one leap',
        trace: written([...UPRIGHTS, BELOW])
            .report(PEN, 'hover', ACROSS[0])
            .report(BUTTON_HELD, 'hover')
            .draw(BUTTON_HELD, [ACROSS[0], ACROSS.at(-1)]),
        ink: [BELOW],
    },
    {
        name: 'S2: a release in the air that is never reported',
        trace: written(UPRIGHTS)
            .draw(BUTTON_HELD, ACROSS)
            .report(BUTTON_HELD, 'hover')
            .wait(500)
            .draw(PEN, ACROSS),
        ink: [ACROSS],
    },
    {
        name: 'S3: the button arrives on the second sample',
        trace: written(UPRIGHTS)
            .press(PEN, ACROSS.slice(0, 1))
            .move(BUTTON_HELD, ACROSS.slice(1))
            .lift(BUTTON_HELD),
        ink: [],
        pencilInk: [...UPRIGHTS, ACROSS],
    },
    {
        name: 'S3: a press late in a stroke keeps what was written',
        trace: written([upright(150)])
            .press(PEN, row(60, 10, 90))
            .move(BUTTON_HELD, [row(60, 120)[0], ACROSS.at(-1)])
            .lift(BUTTON_HELD),
        ink: [row(60, 10, 90)],
        pencilInk: [upright(150), [...row(60, 10, 90), row(60, 120)[0], ACROSS.at(-1)]],
    },
    {
        name: 'S4: the eraser end erases with no button held',
        trace: written([...UPRIGHTS, BELOW]).draw(ERASER_END, ACROSS),
        ink: [BELOW],
    },
    {
        name: 'S4: a pen with no pressure writes',
        trace: new Hand().draw({ ...PEN, pressure: 0 }, ACROSS),
        ink: [ACROSS],
    },
    {
        name: 'S5: the palm lands first',
        trace: interleaved(new Hand().press(PALM, PALM_DRIFT).press(PEN, ACROSS.slice(0, 1)))
            .lift(PALM)
            .lift(PEN),
        ink: [ACROSS],
    },
    {
        name: 'S5: the pen lands first',
        trace: interleaved(new Hand().press(PEN, ACROSS.slice(0, 1)).press(PALM, PALM_DRIFT))
            .lift(PEN)
            .move(PALM, PALM_DRIFT)
            .lift(PALM),
        ink: [ACROSS],
    },
    {
        name: 'S6: five letters after a palm that drifts, and goes on drifting',
        trace: LETTERS.reduce(
            (hand, letter) => written([letter], hand).move(PALM, PALM_DRIFT),
            new Hand().press(PALM, PALM_DRIFT),
        ).lift(PALM),
        ink: LETTERS,
    },
    {
        name: 'S6: a palm that lands afresh between the letters',
        trace: LETTERS.reduce(
            (hand, letter) => written([letter], hand.draw(PALM, PALM_DRIFT)),
            new Hand(),
        ),
        ink: LETTERS,
    },
    {
        name: 'S6: a palm that bounces twice, and is down again as the pen lands',
        trace: new Hand()
            .draw(PALM, PALM_DRIFT)
            .wait(200)
            .draw(PALM, PALM_DRIFT)
            .wait(100)
            .press(PALM, PALM_DRIFT)
            .draw(PEN, ACROSS)
            .lift(PALM),
        ink: [ACROSS],
    },
    {
        name: 'S7: a cancelled touch stores nothing',
        trace: new Hand()
            .press(PALM, PALM_DRIFT)
            .report(PALM, 'cancel')
            .wait(1000)
            .draw(PEN, BELOW),
        ink: [BELOW],
    },
];
