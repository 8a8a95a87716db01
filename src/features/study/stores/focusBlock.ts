import * as v from 'valibot';
import { clamp } from '@/page/model/geometry';
import { newId } from '@/page/model/ids';
import { saveFocusSession } from '@/services/database/focusSessions';
import { defineSetting, DEVICE_KEY_PREFIX } from '@/services/database/settings';

export const FOCUS_MINUTES = { least: 5, most: 120, step: 5 } as const;

const Minutes = v.pipe(
    v.number(),
    v.integer(),
    v.minValue(FOCUS_MINUTES.least),
    v.maxValue(FOCUS_MINUTES.most),
);

const StoredBlock = v.object({
    id: v.string(),
    plannedMin: Minutes,
    /** The time done before the last resume. */
    bankedMs: v.number(),
    /** Null while paused. */
    runningSince: v.nullable(v.number()),
});
export type FocusBlock = v.InferOutput<typeof StoredBlock>;

export const focusMinutes = defineSetting('focusMinutes', Minutes, 25);

/** The block under way. It holds moments rather than a count, so it is true after a restart. */
export const focusBlock = defineSetting(
    `${DEVICE_KEY_PREFIX}focusBlock`,
    v.nullable(StoredBlock),
    null,
);

const plannedMs = (block: FocusBlock): number => block.plannedMin * 60_000;

function doneMs(block: FocusBlock, now: number): number {
    const sinceResume = now - (block.runningSince ?? now);
    return clamp(block.bankedMs + sinceResume, block.bankedMs, plannedMs(block));
}

export function secondsLeft(block: FocusBlock, now: number): number {
    return Math.ceil((plannedMs(block) - doneMs(block, now)) / 1000);
}

export function startBlock(plannedMin: number): Promise<void> {
    return focusBlock.set({ id: newId(), plannedMin, bankedMs: 0, runningSince: Date.now() });
}

export function pauseBlock(block: FocusBlock): Promise<void> {
    return focusBlock.set({ ...block, bankedMs: doneMs(block, Date.now()), runningSince: null });
}

export function resumeBlock(block: FocusBlock): Promise<void> {
    return focusBlock.set({ ...block, runningSince: Date.now() });
}

/** Saves the block, as completed if its time has run out. It stays under way if that fails. */
export async function endBlock(block: FocusBlock): Promise<void> {
    const now = Date.now();
    const done = doneMs(block, now);
    const { id, plannedMin, bankedMs, runningSince } = block;
    await saveFocusSession({
        id,
        plannedMin,
        actualSec: Math.floor(done / 1000),
        completed: done === plannedMs(block),
        endedAt: runningSince === null ? now : runningSince + done - bankedMs,
    });
    await focusBlock.set(null);
}
