'worklet';

import { trackFingers } from './fingers';
import type { InputMachine, InputRules, Intent, PointerSample } from './pointer';
import { landTip, type TipContact } from './tipContact';

/** Longer than the lift between two letters, and shorter than reaching over to scroll. */
const PEN_SHADOW_MS = 400;

/** Turns the samples of every pointer into intents. A tip, pen or mouse, always beats skin. */
export function createInputMachine(
    initialRules: InputRules,
    emit: (intent: Intent) => void,
): InputMachine {
    const fingers = trackFingers(emit);
    let rules = initialRules;
    let tip: TipContact | null = null;
    let hoveringPen: number | null = null;
    let shadowEnds = -Infinity;
    let stylusSeen = false;
    let eraserHeld = false;

    // Read from every sample and never latched, since a release in the air may go unreported.
    const asksToErase = ({ kind, eraserEnd, sideButton }: PointerSample): boolean =>
        kind === 'pen' && (eraserEnd || (sideButton && rules.sideButtonErase));

    const holdEraser = (held: boolean): void => {
        if (held !== eraserHeld) emit({ type: 'eraserHeld', held });
        eraserHeld = held;
    };

    const forgetTip = (time: number): void => {
        if (tip?.first.kind === 'pen') shadowEnds = time + PEN_SHADOW_MS;
        tip = null;
    };

    const land = (sample: PointerSample): void => {
        const isPen = sample.kind === 'pen';
        tip?.lift();
        fingers.reject(isPen ? sample.time : Infinity);
        if (isPen && !stylusSeen) emit({ type: 'stylusSeen' });
        stylusSeen ||= isPen;
        hoveringPen = null;
        holdEraser(asksToErase(sample));
        tip = landTip(sample, eraserHeld, emit);
    };

    const feedTipInAir = (sample: PointerSample): void => {
        const { id, phase, x, y } = sample;
        // With the button already down, a browser reports the landing as a move.
        if (phase === 'down' || (phase === 'move' && id === hoveringPen)) return land(sample);
        if (phase === 'move') return;

        const hovers = phase === 'hover';
        hoveringPen = hovers && sample.kind === 'pen' ? id : null;
        holdEraser(hovers && asksToErase(sample));
        emit(hovers ? { type: 'hover', x, y } : { type: 'leave' });
    };

    const feedTipOnGlass = (contact: TipContact, sample: PointerSample): void => {
        if (sample.phase === 'down') return land(sample);
        if (sample.phase === 'move') {
            holdEraser(asksToErase(sample));
            return contact.move(sample, eraserHeld);
        }
        if (sample.phase === 'cancel') contact.cancel();
        else contact.lift(sample.phase === 'up' ? sample : undefined);
        forgetTip(sample.time);
        feedTipInAir(sample);
    };

    const feedTouch = (sample: PointerSample): void => {
        if (sample.phase === 'move') fingers.move(sample);
        else if (sample.phase === 'up') fingers.lift(sample);
        else if (sample.phase === 'cancel') fingers.cancel(sample);
        else if (sample.phase === 'down' && !tip && sample.time >= shadowEnds) {
            fingers.land(sample, rules.fingerDraws);
        }
    };

    return {
        feed(sample) {
            if (sample.kind === 'touch') feedTouch(sample);
            else if (!tip) feedTipInAir(sample);
            else if (tip.first.id === sample.id) feedTipOnGlass(tip, sample);
            else if (sample.phase === 'down' && tip.first.kind === 'mouse') land(sample);
        },
        setRules(next) {
            rules = next;
        },
    };
}
