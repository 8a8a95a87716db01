import { createInputMachine } from '@/page/input/inputMachine';
import type { InputMachine, InputRules, Intent, PointerSample } from '@/page/input/pointer';

/** More than a minute of the fastest pen. */
export const LONGEST_TRACE = 20_000;
const TRAILS_SHOWN = 12;

/** What the editor would do, in a user's terms. */
export type Action = 'write' | 'erase' | 'scroll' | 'zoom' | 'tap' | 'takeBack' | 'ignore';

/** What the test pad shares and the tests replay. */
export interface Trace {
    readonly format: 'stylus-trace/1';
    readonly rules: InputRules;
    readonly actions: readonly Action[];
    readonly samples: readonly PointerSample[];
}

/** A mark's path, as SVG points. */
export interface Trail {
    readonly erase: boolean;
    readonly points: string;
}

export interface PadReading {
    readonly sample: PointerSample | null;
    readonly action: Action | null;
    readonly trails: readonly Trail[];
    readonly recorded: number;
}

function actionOf(intent: Intent): Action | null {
    switch (intent.type) {
        case 'begin':
            return intent.erase ? 'erase' : 'write';
        case 'moveView':
            return intent.factor === 1 ? 'scroll' : 'zoom';
        case 'tap':
            return 'tap';
        case 'cancel':
        case 'retract':
        case 'restoreView':
            return 'takeBack';
        default:
            return null;
    }
}

function trailsAfter(trails: readonly Trail[], intent: Intent): readonly Trail[] {
    if (intent.type === 'cancel' || intent.type === 'retract') return trails.slice(0, -1);
    if (intent.type !== 'begin' && intent.type !== 'extend') return trails;
    const point = `${intent.x},${intent.y}`;
    if (intent.type === 'begin') {
        return [
            ...trails.slice(1 - TRAILS_SHOWN),
            { erase: intent.erase, points: `${point} ${point}` },
        ];
    }
    const open = trails[trails.length - 1]!;
    return [...trails.slice(0, -1), { ...open, points: `${open.points} ${point}` }];
}

/** Runs the editor's own input machine over samples, and keeps them with what it decided. */
export class TraceRecorder {
    reading: PadReading = { sample: null, action: null, trails: [], recorded: 0 };
    private readonly samples: PointerSample[] = [];
    private readonly actions: Action[] = [];
    private readonly intents: Intent[] = [];
    private readonly machine: InputMachine;
    private eraserHeld = false;

    constructor(private readonly rules: InputRules) {
        this.machine = createInputMachine(rules, (intent) => this.intents.push(intent));
    }

    get trace(): Trace {
        const { rules, actions, samples } = this;
        return { format: 'stylus-trace/1', rules, actions, samples };
    }

    feed(sample: PointerSample): void {
        this.machine.feed(sample);
        const intents = this.intents.splice(0);
        const ignored = intents.length === 0 && sample.phase === 'down';
        const actions = ignored ? ['ignore' as const] : intents.flatMap((i) => actionOf(i) ?? []);
        if (this.samples.length < LONGEST_TRACE) this.record(sample, actions);

        for (const intent of intents) {
            if (intent.type === 'eraserHeld') this.eraserHeld = intent.held;
        }
        const inAir = this.eraserHeld ? 'erase' : null;
        // A resting palm goes on moving, and would crowd the pen out of the reading.
        const shown = ignored || intents.length > 0 || sample.kind !== 'touch';
        this.reading = {
            sample: shown ? sample : this.reading.sample,
            action: sample.phase === 'hover' ? inAir : (actions.at(-1) ?? this.reading.action),
            trails: intents.reduce(trailsAfter, this.reading.trails),
            recorded: this.samples.length,
        };
    }

    private record(sample: PointerSample, actions: readonly Action[]): void {
        this.samples.push(sample);
        for (const action of actions) {
            const goesOn =
                (action === 'scroll' || action === 'zoom') && action === this.actions.at(-1);
            if (!goesOn) this.actions.push(action);
        }
    }
}
