import type { Point } from '../model/geometry';
import type { PointerSample } from './pointer';

// Bits of `PointerEvent.buttons`.
const TIP = 1;
const BARREL = 2;
const SECOND_BARREL = 4;
const ERASER_END = 32;

export const BROWSER_PHASES = {
    pointerdown: 'down',
    pointermove: 'move',
    pointerup: 'up',
    pointercancel: 'cancel',
    pointerleave: 'leave',
} as const;

function kindOf({ pointerType }: PointerEvent): PointerSample['kind'] {
    return pointerType === 'pen' || pointerType === 'touch' ? pointerType : 'mouse';
}

/** A barrel button counts as "down" in the air too, where only the pressure tells them apart. */
function isOnGlass(event: PointerEvent): boolean {
    const kind = kindOf(event);
    if (kind === 'touch' || event.buttons & (TIP | ERASER_END)) return true;
    return kind === 'pen' && event.buttons !== 0 && event.pressure > 0;
}

/** The samples in a DOM pointer event, batched ones included. `corner` is the surface's. */
export function samplesOfPointerEvent(event: PointerEvent, corner: Point): PointerSample[] {
    const reported = BROWSER_PHASES[event.type as keyof typeof BROWSER_PHASES];
    const inAir = (reported === 'down' || reported === 'move') && !isOnGlass(event);
    const phase = inAir ? 'hover' : reported;
    // Browsers offer the batch only to pages served securely.
    const batch = phase === 'move' ? (event.getCoalescedEvents?.() ?? []) : [];

    return (batch.length > 0 ? batch : [event]).map((moment) => ({
        id: event.pointerId,
        kind: kindOf(event),
        phase,
        x: moment.clientX - corner.x,
        y: moment.clientY - corner.y,
        pressure: moment.pressure,
        time: moment.timeStamp,
        sideButton: (event.buttons & (BARREL | SECOND_BARREL)) !== 0,
        eraserEnd: (event.buttons & ERASER_END) !== 0,
    }));
}
