import {
    BUTTON_HELD,
    ERASER_END,
    FINGER,
    Hand,
    line,
    MOUSE,
    PALM,
    PEN,
    THUMB,
} from '@test/stylus/hand';
import { createInputMachine } from './inputMachine';

const at = (x, y = 0) => ({ x, y });
const SCROLLING = { fingerDraws: false };

function run(hand, rules = {}) {
    const intents = [];
    const machine = createInputMachine(
        { sideButtonErase: true, fingerDraws: true, ...rules },
        (intent) => intents.push(intent),
    );
    hand.samples.forEach(machine.feed);

    const marks = [];
    for (const intent of intents) {
        if (intent.type === 'begin') marks.push({ erase: intent.erase, xs: [] });
        if (intent.type === 'begin' || intent.type === 'extend') marks.at(-1).xs.push(intent.x);
        if (intent.type === 'cancel' || intent.type === 'retract') marks.pop();
    }
    const all = (type) => intents.filter((intent) => intent.type === type);
    return {
        all,
        marks: marks.map(({ erase, xs }) => `${erase ? 'erase' : 'ink'} ${xs[0]}-${xs.at(-1)}`),
        held: all('eraserHeld').map((intent) => intent.held),
        dx: all('moveView').reduce((sum, move) => sum + move.dx, 0),
        zoom: all('moveView').reduce((product, move) => product * move.factor, 1),
    };
}

describe('the side button', () => {
    const erasing = () => new Hand().press(BUTTON_HELD, line(at(0), at(80)));

    test('let go just before the lift leaves no tail', () => {
        const hand = erasing().move(PEN, line(at(90), at(170)));
        expect(run(hand.lift(PEN)).marks).toEqual(['erase 0-80']);
    });

    test('let go under a resting pen leaves no dot', () => {
        const hand = erasing()
            .move(PEN, [at(81)])
            .wait(900)
            .move(PEN, [at(83)]);
        expect(run(hand.lift(PEN)).marks).toEqual(['erase 0-80']);
    });

    test('let go in mid-contact writes from that place on', () => {
        const hand = erasing().move(PEN, line(at(90), at(300), 30));
        expect(run(hand.lift(PEN))).toMatchObject({
            marks: ['erase 0-80', 'ink 90-300'],
            held: [true, false],
        });
    });

    test('that bounces makes one unbroken sweep', () => {
        const hand = erasing()
            .move(PEN, [at(90), at(100)])
            .move(BUTTON_HELD, [at(110)]);
        const { marks, all } = run(hand.lift(BUTTON_HELD));
        expect(marks).toEqual(['erase 0-110']);
        expect(all('extend').map(({ x }) => x)).toEqual(expect.arrayContaining([90, 100]));
    });

    test('pressed under a resting pen leaves no dot', () => {
        const hand = new Hand().press(PEN, [at(0), at(2)]).wait(900);
        expect(run(hand.move(BUTTON_HELD, [at(40)]).lift(PEN)).marks).toEqual(['erase 0-40']);
    });

    test('shows in the air, and not once the pen has gone', () => {
        const hand = new Hand().report(BUTTON_HELD, 'hover', at(5)).report(BUTTON_HELD, 'leave');
        expect(run(hand)).toMatchObject({ marks: [], held: [true, false] });
    });

    test('held in the air erases from a landing that is reported as a move', () => {
        const hand = new Hand().report(BUTTON_HELD, 'hover', at(0));
        hand.move(BUTTON_HELD, [at(10), at(20)]).report(BUTTON_HELD, 'hover', at(30));
        expect(run(hand).marks).toEqual(['erase 10-20']);
    });

    test('writes when switched off, while the eraser end still erases', () => {
        const hand = erasing()
            .lift(BUTTON_HELD)
            .draw(ERASER_END, [at(1), at(2)]);
        expect(run(hand, { sideButtonErase: false }).marks).toEqual(['ink 0-80', 'erase 1-2']);
    });
});

describe('pressure', () => {
    const pressures = (hand) =>
        run(hand)
            .all('extend')
            .map(({ pressure }) => pressure);

    test('follows a pen, and holds where it reads 0 or too much', () => {
        const hand = new Hand().press(PEN, [at(0)]);
        [0.2, 0, 1.4].forEach((pressure, i) => hand.move({ ...PEN, pressure }, [at(i + 1)]));
        expect(pressures(hand)).toEqual([0.2, 0.2, 1]);
    });

    test.each([FINGER, MOUSE])('is even for a $kind', (actor) => {
        expect(pressures(new Hand().draw({ ...actor, pressure: 1 }, [at(0), at(9)]))).toEqual([
            0.5,
        ]);
    });
});

describe('fingers', () => {
    test('scroll together without zooming, and leave no mark', () => {
        const hand = new Hand().pinch(line(at(0), at(200), 20), line(at(90), at(290), 20));
        expect(run(hand)).toMatchObject({ marks: [], dx: 200, zoom: 1 });
    });

    test('zoom by as much as they spread', () => {
        const hand = new Hand().pinch(line(at(200), at(100), 20), line(at(300), at(400), 20));
        expect(run(hand).zoom).toBeCloseTo(3);
    });

    test('go on drawing when a knuckle lands late', () => {
        const hand = new Hand().press(FINGER, line(at(0), at(80))).wait(500);
        hand.draw(THUMB, [at(300), at(340)]).move(FINGER, [at(90)]);
        expect(run(hand.lift(FINGER))).toMatchObject({ marks: ['ink 0-90'], dx: 0 });
    });

    test('hand on the speed of a flick, and none after coming to rest', () => {
        const flick = () => new Hand().press(FINGER, line(at(0), at(320), 20));
        const speed = (hand) => run(hand.lift(FINGER), SCROLLING).all('releaseView')[0].vx;
        expect(speed(flick())).toBeCloseTo(2, 0);
        expect(speed(flick().wait(200))).toBe(0);
    });

    test('tap only when brief and still', () => {
        const taps = (hand) => run(hand.lift(FINGER), SCROLLING).all('tap');
        expect(taps(new Hand().press(FINGER, [at(5), at(8)]))).toEqual([{ type: 'tap', ...at(5) }]);
        expect(taps(new Hand().press(FINGER, [at(5), at(28)]))).toEqual([]);
        expect(taps(new Hand().press(FINGER, [at(5)]).wait(900))).toEqual([]);
    });

    test('work again soon after the pen, while the palm still rests', () => {
        const hand = new Hand().press(PEN, [at(0)]).press(PALM, [at(500)]);
        hand.lift(PEN)
            .wait(500)
            .draw(FINGER, line(at(0), at(80)));
        expect(run(hand, SCROLLING)).toMatchObject({ dx: 80, zoom: 1 });
    });
});

test('a landing pen takes back a palm that bounced and came down again', () => {
    const hand = new Hand().draw(PALM, [at(0), at(5)]).press(PALM, [at(9), at(12)]);
    expect(run(hand.draw(PEN, [at(70)])).marks).toEqual(['ink 70-70']);
});

describe('a landing pen leaves alone', () => {
    test('what a finger drew a while ago', () => {
        const hand = new Hand().draw(FINGER, [at(0), at(50)]).wait(600);
        expect(run(hand.draw(PEN, [at(7)])).marks).toEqual(['ink 0-50', 'ink 7-7']);
    });

    test('what a finger drew a while before the palm bounced', () => {
        const hand = new Hand()
            .draw(FINGER, [at(0), at(50)])
            .wait(600)
            .draw(PALM, [at(90)]);
        expect(run(hand.draw(PEN, [at(7)])).marks).toEqual(['ink 0-50', 'ink 7-7']);
    });

    test.each([
        ['a long flick', new Hand().draw(FINGER, line(at(0), at(400)))],
        [
            'a drift that the eye has got used to',
            new Hand().press(PALM, [at(0), at(20)]).wait(3000),
        ],
    ])('%s', (_, hand) => {
        expect(run(hand.draw(PEN, [at(7)]), SCROLLING).all('restoreView')).toEqual([]);
    });
});

test('a pen that lands twice keeps both strokes apart', () => {
    const hand = new Hand().press(PEN, [at(0), at(20)]).draw(PEN, [at(60), at(80)]);
    expect(run(hand).marks).toEqual(['ink 0-20', 'ink 60-80']);
});

test('only a pen counts as a stylus', () => {
    const hand = new Hand().draw(MOUSE, [at(0)]).draw(FINGER, [at(0)]);
    expect(run(hand).all('stylusSeen')).toHaveLength(0);
    expect(run(hand.draw(PEN, [at(0)]).draw(PEN, [at(0)])).all('stylusSeen')).toHaveLength(1);
});
