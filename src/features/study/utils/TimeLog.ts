import { newId } from '@/page/model/ids';
import { saveTimeEntries, type TimeEntry } from '@/services/database/time';
import type { Span } from './ActivityClock';
import { dayOf, nextMidnight } from './days';

// Two clocks are read a moment apart, so spans that touch can seem not to.
const SAME_MOMENT_MS = 1000;

interface Stretch {
    readonly entry: TimeEntry;
    readonly end: number;
    readonly ms: number;
}

/** Keeps spans as entries, one for each unbroken stretch of a note, a kind and a local day. */
export class TimeLog {
    private readonly unsaved = new Map<string, TimeEntry>();
    private last: Stretch | undefined;

    /** `span` is in epoch time. */
    add(noteId: string, { kind, from, to }: Span): void {
        for (let start = from; start < to;) {
            const end = Math.min(to, nextMidnight(start));
            this.addWithinDay(noteId, { kind, from: start, to: end });
            start = end;
        }
    }

    /** Entries that fail to save are kept for the next call. */
    async save(): Promise<void> {
        const entries = [...this.unsaved.values()];
        if (entries.length === 0) return;
        await saveTimeEntries(entries);
        for (const entry of entries) {
            if (this.unsaved.get(entry.id) === entry) this.unsaved.delete(entry.id);
        }
    }

    private addWithinDay(noteId: string, { kind, from, to }: Span): void {
        const day = dayOf(from);
        const { last } = this;
        const continues =
            last?.entry.noteId === noteId &&
            last.entry.kind === kind &&
            last.entry.day === day &&
            Math.abs(from - last.end) < SAME_MOMENT_MS;
        const ms = (continues ? last.ms : 0) + to - from;
        const entry = {
            ...(continues
                ? last.entry
                : { id: newId(), noteId, kind, day, start: Math.round(from) }),
            seconds: Math.round(ms / 1000),
        };
        this.last = { entry, end: to, ms };
        if (entry.seconds > 0) this.unsaved.set(entry.id, entry);
    }
}
