import type { TimeKind } from '@/services/database/time';

const EDITING_MS = 60_000;
const IDLE_MS = 5 * 60_000;

export interface Span {
    readonly kind: TimeKind;
    readonly from: number;
    to: number;
}

/** Turns one visit's activity into spans of editing and reading. Its times never run backwards. */
export class ActivityClock {
    private readonly spans: Span[] = [];
    private countedTo: number;
    private editingUntil: number;
    private idleFrom: number;

    constructor(now: number) {
        this.countedTo = now;
        this.editingUntil = now;
        this.idleFrom = now + IDLE_MS;
    }

    report(kind: TimeKind, now: number): void {
        this.countTo(now);
        this.idleFrom = now + IDLE_MS;
        if (kind === 'edit') this.editingUntil = now + EDITING_MS;
    }

    /** The spans since the last call. */
    collect(now: number): Span[] {
        this.countTo(now);
        return this.spans.splice(0);
    }

    private countTo(now: number): void {
        const { countedTo, editingUntil, idleFrom } = this;
        this.add('edit', countedTo, Math.min(now, editingUntil));
        this.add('read', Math.max(countedTo, editingUntil), Math.min(now, idleFrom));
        this.countedTo = now;
    }

    private add(kind: TimeKind, from: number, to: number): void {
        if (to <= from) return;
        const last = this.spans.at(-1);
        if (last?.kind === kind && last.to === from) last.to = to;
        else this.spans.push({ kind, from, to });
    }
}
