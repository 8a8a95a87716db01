import { createInputMachine } from '../input/inputMachine';
import { MOST_TAKEN_BACK, type Intent, type PointerSample } from '../input/pointer';
import {
    boundsBetween,
    boundsOfSize,
    inflate,
    union,
    type Bounds,
    type Point,
} from '../model/geometry';
import { plainTones } from '../paint/grounds';
import type { Sheet } from '../paint/PageTiles';
import { composite, type Ring } from './composite';
import type { Present, StageCommand, StageEvent, StageSetup } from './messages';
import type { Placement } from './pageView';
import { createPens } from './pens';
import {
    anchored,
    anchorOf,
    indexAt,
    moved,
    place,
    toPage,
    toScreen,
    withView,
    type View,
    type Viewport,
} from './viewport';

const GLIDE_HALF_LIFE_MS = 220;
const LEAST_GLIDE = 0.02;

/** The UI runtime's half of the editor: input, the view, live strokes and compositing. */
export interface Stage {
    feed(samples: readonly PointerSample[]): void;
    obey(command: StageCommand): void;
}

export function createStage(
    firstSetup: StageSetup,
    present: Present,
    emit: (event: StageEvent) => void,
): Stage {
    'worklet';
    const sheets: Record<string, Sheet | null> = {};
    let setup = firstSetup;
    let viewport: Viewport | null = null;
    let reportedView: View | null = null;
    /** Latest first. */
    let grabbedViews: View[] = [];
    let glide: { vx: number; vy: number; time: number } | null = null;
    let contact: { placement: Placement; path: Point[] | null } | null = null;
    let pointer: Point | null = null;
    let eraserHeld = false;
    let ring: Ring | null = null;
    let damage: Bounds | null = null;
    let drawFrame = (): void => undefined;

    const spoil = (bounds: Bounds): void => {
        if (!damage) requestAnimationFrame(() => drawFrame());
        damage = union(damage, inflate(bounds, 2));
    };
    const spoilPage = (pageId: string, bounds: Bounds): void => {
        const slot = viewport?.slots.find(({ id }) => id === pageId);
        if (viewport && slot) spoil(toScreen(place(viewport, slot), bounds));
    };
    const show = (next: Viewport): void => {
        viewport = next;
        spoil(boundsOfSize(next.size));
    };
    const pens = createPens(emit, spoilPage);

    drawFrame = () => {
        if (viewport && glide) {
            const elapsed = Date.now() - glide.time;
            const kept = 0.5 ** (elapsed / GLIDE_HALF_LIFE_MS);
            viewport = moved(viewport, glide.vx * elapsed, glide.vy * elapsed, 1, { x: 0, y: 0 });
            glide = { vx: glide.vx * kept, vy: glide.vy * kept, time: glide.time + elapsed };
            if (Math.hypot(glide.vx, glide.vy) < LEAST_GLIDE) glide = null;
        }
        const area = damage;
        damage = null;
        if (!viewport || !area) return;
        const frame = { viewport, palette: setup.palette, sheets, live: pens.live, ring };
        present(viewport.size, area, (canvas, asked) => composite(canvas, frame, asked));
        if (viewport.view !== reportedView) emit({ type: 'view', view: viewport.view });
        reportedView = viewport.view;
        if (glide) show(viewport);
    };

    const moveRing = (): void => {
        const radius = eraserHeld ? setup.eraserReach : setup.toolReach;
        const next = pointer && radius > 0 ? { x: pointer.x, y: pointer.y, radius } : null;
        for (const shown of [ring, next])
            if (shown) spoil(inflate(boundsBetween(shown, shown), shown.radius));
        ring = next;
    };

    const sendPath = (): void => {
        if (!contact?.path?.length) return;
        emit({ type: 'extend', path: contact.path });
        contact.path = [];
    };

    const act = (intent: Intent): void => {
        if (!viewport) return;
        switch (intent.type) {
            case 'begin':
            case 'tap': {
                const slot = viewport.slots[indexAt(viewport, intent.y)]!;
                const placement = place(viewport, slot);
                const start = {
                    pageId: slot.id,
                    at: toPage(placement, intent),
                    zoom: placement.zoom,
                };
                if (intent.type === 'tap') return emit({ type: 'tap', ...start, erase: false });
                const nib = intent.erase ? null : setup.nib;
                glide = null;
                pointer = intent;
                contact = { placement, path: nib ? null : [] };
                emit({ type: 'penDown' });
                if (!nib) return emit({ type: 'begin', ...start, erase: intent.erase });
                const tones = sheets[slot.id]?.tones ?? plainTones(setup.palette);
                return pens.begin(
                    { nib, setup, slot, tones, zoom: start.zoom, pixelRatio: viewport.pixelRatio },
                    start.at,
                    intent.pressure,
                );
            }
            case 'extend':
                pointer = intent;
                if (contact?.path) contact.path.push(toPage(contact.placement, intent));
                else if (contact) pens.extend(toPage(contact.placement, intent), intent.pressure);
                return;
            case 'end':
            case 'cancel':
                sendPath();
                if (contact?.path) emit(intent);
                else pens.end(intent.type === 'end');
                contact = null;
                pointer = null;
                return emit({ type: 'penUp', kept: intent.type === 'end' });
            case 'grabView':
                glide = null;
                grabbedViews = [viewport.view, ...grabbedViews].slice(0, MOST_TAKEN_BACK);
                return;
            case 'moveView':
                return show(moved(viewport, intent.dx, intent.dy, intent.factor, intent));
            case 'releaseView':
                glide = { vx: intent.vx, vy: intent.vy, time: Date.now() };
                return show(viewport);
            case 'restoreView':
                glide = null;
                return show(withView(viewport, grabbedViews[intent.grabsAgo] ?? viewport.view));
            case 'hover':
            case 'leave':
                pointer = intent.type === 'hover' ? intent : null;
                return;
            case 'eraserHeld':
                eraserHeld = intent.held;
                return emit(intent);
            default:
                return emit(intent);
        }
    };
    const machine = createInputMachine(setup.rules, act);

    const obey = (command: StageCommand): void => {
        switch (command.type) {
            case 'setup':
                if (viewport && command.setup.palette.paper !== setup.palette.paper) show(viewport);
                setup = command.setup;
                machine.setRules(setup.rules);
                return moveRing();
            case 'arrange': {
                const { slots, size, pixelRatio } = command;
                const anchor = command.anchor ?? (viewport && anchorOf(viewport));
                const next = { slots, size, pixelRatio, view: { x: 0, y: 0, width: size.width } };
                glide = null;
                return show(
                    anchor ? anchored(next, anchor, viewport ? indexAt(viewport, 0) : 0) : next,
                );
            }
            case 'move':
                if (viewport && !contact)
                    show(moved(viewport, command.dx, command.dy, command.factor, command));
                return;
            case 'tiles':
                Object.assign(sheets, command.update.sheets);
                for (const image of command.update.retired) image.dispose();
                for (const { pageId, bounds } of command.update.repainted)
                    spoilPage(pageId, bounds);
                return pens.dry(command.dried);
            case 'close':
                if (contact) act({ type: 'end' });
                pens.dry(Infinity);
                viewport = null;
                return emit({ type: 'closed' });
        }
    };

    return {
        obey,
        feed: (samples) => {
            for (const sample of samples) machine.feed(sample);
            sendPath();
            moveRing();
        },
    };
}
