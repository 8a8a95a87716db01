import { boundsOfSize, overlaps, type Bounds, type Point } from '../model/geometry';
import type { Slot } from '../model/slots';
import { inkBounds, type Nib } from '../model/stroke';
import { layerColour, toneAt, type ToneMap } from '../paint/marks';
import { addSample, dropRuns, isLineLike, type LiveStroke } from './liveStroke';
import type { StageEvent, StageSetup } from './messages';

const HOLD_MS = 500;
// In screen units.
const HOLD_RADIUS = 4;
const LEAST_STRAIGHT = 24;

export interface PenStart {
    readonly nib: Nib;
    readonly setup: StageSetup;
    readonly slot: Slot;
    readonly tones: ToneMap;
    readonly zoom: number;
    readonly pixelRatio: number;
}

/** The pen and the highlighter on the UI runtime. Places are in page points. */
export interface Pens {
    readonly live: LiveStroke[];
    begin(start: PenStart, at: Point, pressure: number): void;
    extend(at: Point, pressure: number): void;
    end(keep: boolean): void;
    /** Stops drawing the finished strokes up to this number. */
    dry(serial: number): void;
}

export function createPens(
    emit: (event: StageEvent) => void,
    spoil: (pageId: string, bounds: Bounds) => void,
): Pens {
    'worklet';
    const live: LiveStroke[] = [];
    let serial = 0;
    let open: { stroke: LiveStroke; start: PenStart; tip: Point; rest: Point | null } | null = null;
    let hold: ReturnType<typeof setTimeout> | undefined;

    const remove = (stroke: LiveStroke): void => {
        live.splice(live.indexOf(stroke), 1);
        dropRuns(stroke, 0);
        spoil(stroke.pageId, inkBounds(stroke.nib, stroke.points));
    };

    const straighten = (): void => {
        if (!open || !isLineLike(open.stroke, LEAST_STRAIGHT / open.start.zoom)) return;
        open.stroke.snapDegrees = 90;
        spoil(open.stroke.pageId, addSample(open.stroke, open.tip, 0));
        emit({ type: 'straightened' });
    };

    const extend = (at: Point, pressure: number): void => {
        if (!open) return;
        const { stroke, rest, start } = open;
        open.tip = at;
        spoil(stroke.pageId, addSample(stroke, at, pressure));
        if (stroke.nib.tool !== 'highlighter' || stroke.snapDegrees !== null) return;
        if (rest && Math.hypot(at.x - rest.x, at.y - rest.y) * start.zoom < HOLD_RADIUS) return;
        open.rest = at;
        clearTimeout(hold);
        hold = setTimeout(straighten, HOLD_MS);
    };

    return {
        live,
        extend,
        begin: (start, at, pressure) => {
            const { nib, setup } = start;
            const stroke: LiveStroke = {
                serial: ++serial,
                pageId: start.slot.id,
                nib,
                colour: layerColour(setup.palette, nib, toneAt(start.tones, at)),
                scale: start.zoom * start.pixelRatio,
                startedAt: Date.now(),
                points: [],
                snapDegrees: setup.ruler ? 45 : null,
                runs: [],
                built: 0,
            };
            live.push(stroke);
            open = { stroke, start, tip: at, rest: null };
            extend(at, pressure);
        },
        end: (keep) => {
            if (!open) return;
            const { stroke, start } = open;
            const { pageId, nib, points, startedAt } = stroke;
            open = null;
            clearTimeout(hold);
            if (keep && overlaps(inkBounds(nib, points), boundsOfSize(start.slot))) {
                emit({
                    type: 'stroke',
                    stroke: {
                        serial: stroke.serial,
                        pageId,
                        nib,
                        points,
                        startedAt,
                        ruled: start.setup.ruler,
                    },
                });
            } else {
                remove(stroke);
            }
        },
        dry: (last) => {
            for (const stroke of live.filter((other) => other.serial <= last)) remove(stroke);
        },
    };
}
