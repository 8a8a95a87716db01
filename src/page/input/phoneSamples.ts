'worklet';

import type { PointerSample } from './pointer';

/** What patches/ adds to gesture-handler's payloads. Without the patch, all are missing. */
interface PatchedFields {
    /** Android's `MotionEvent.getToolType`. */
    readonly toolType?: number;
    /** Android's `MotionEvent.getButtonState`. */
    readonly buttons?: number;
    /** `UITouch.type` on iOS. */
    readonly touchType?: number;
    readonly pressure?: number;
    readonly time?: number;
    /** The system took this pointer for a palm, and is not reporting a real lift. */
    readonly cancelled?: boolean;
    /** Samples batched before this one, oldest first: x, y, pressure and time for each. */
    readonly history?: readonly number[];
}

interface PhonePointer extends PatchedFields {
    readonly x: number;
    readonly y: number;
}

interface PhoneEvent {
    /** Stock gesture-handler's one type for the whole gesture. */
    readonly pointerType: number;
}

export interface PhoneTouchEvent extends PhoneEvent {
    readonly changedTouches: readonly (PhonePointer & { readonly id: number })[];
}

export type PhoneHoverEvent = PhoneEvent & PhonePointer;

type Kinds = Readonly<Record<number, PointerSample['kind']>>;
const ANDROID_ERASER = 4;
const ANDROID_KINDS: Kinds = { 2: 'pen', 3: 'mouse', [ANDROID_ERASER]: 'pen' };
const IOS_KINDS: Kinds = { 2: 'pen', 3: 'mouse' };
const STOCK_KINDS: Kinds = { 1: 'pen', 2: 'mouse' };
/** The two stylus buttons, and the mouse buttons that older pens report in their place. */
const SIDE_BUTTONS = 32 | 64 | 2 | 4;
const HISTORY_STRIDE = 4;
/** Hover is a gesture of its own, whose end may be reported after the contact has begun. */
const HOVER_ID = -2;

function kindOf({ toolType, touchType }: PhonePointer, event: PhoneEvent): PointerSample['kind'] {
    if (toolType !== undefined) return ANDROID_KINDS[toolType] ?? 'touch';
    if (touchType !== undefined) return IOS_KINDS[touchType] ?? 'touch';
    return STOCK_KINDS[event.pointerType] ?? 'touch';
}

function sampleOf(
    id: number,
    pointer: PhonePointer,
    event: PhoneEvent,
    phase: PointerSample['phase'],
    now: number,
): PointerSample {
    return {
        id,
        kind: kindOf(pointer, event),
        phase: phase === 'up' && pointer.cancelled ? 'cancel' : phase,
        x: pointer.x,
        y: pointer.y,
        pressure: pointer.pressure ?? 0,
        time: pointer.time ?? now,
        sideButton: ((pointer.buttons ?? 0) & SIDE_BUTTONS) !== 0,
        eraserEnd: pointer.toolType === ANDROID_ERASER,
    };
}

/** The samples in a touch event of Android or iOS, batched ones included, oldest first. */
export function samplesOfTouches(
    event: PhoneTouchEvent,
    phase: 'down' | 'move' | 'up' | 'cancel',
    now: number,
): PointerSample[] {
    const samples: PointerSample[] = [];
    for (const touch of event.changedTouches) {
        const latest = sampleOf(touch.id, touch, event, phase, now);
        const history = phase === 'move' ? (touch.history ?? []) : [];
        for (let i = 0; i < history.length; i += HISTORY_STRIDE) {
            samples.push({
                ...latest,
                x: history[i]!,
                y: history[i + 1]!,
                pressure: history[i + 2]!,
                time: history[i + 3]!,
            });
        }
        samples.push(latest);
    }
    return event.changedTouches.length > 1 ? samples.sort((a, b) => a.time - b.time) : samples;
}

export function samplesOfHover(
    event: PhoneHoverEvent,
    phase: 'hover' | 'leave',
    now: number,
): PointerSample[] {
    return [sampleOf(HOVER_ID, event, event, phase, now)];
}
