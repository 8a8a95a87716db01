import type { PageElement } from './element';
import type { Page } from './page';
import type { Stroke } from './stroke';
import type { TextLine } from './textLine';

export interface Records {
    page: Page;
    stroke: Stroke;
    element: PageElement;
    line: TextLine;
}
export type RecordKind = keyof Records;

/** One record appearing (no `before`), changing, or going (no `after`). */
export type Change<Kind extends RecordKind = RecordKind> = {
    [K in Kind]: {
        readonly kind: K;
        readonly before: Records[K] | null;
        readonly after: Records[K] | null;
    };
}[Kind];

/** One step of undo. The same value drives the repaint and the save. */
export type Edit = readonly Change[];

export function added<K extends RecordKind>(kind: K, after: Records[K]): Change<K> {
    return { kind, before: null, after };
}

export function removed<K extends RecordKind>(kind: K, before: Records[K]): Change<K> {
    return { kind, before, after: null };
}

export function changed<K extends RecordKind>(
    kind: K,
    before: Records[K],
    patch: Partial<Records[K]>,
): Change<K> {
    return { kind, before, after: { ...before, ...patch } };
}

/** The record as it last was. */
export function subjectOf<K extends RecordKind>(change: Change<K>): Records[K] {
    return (change.after ?? change.before)!;
}

export function pageIdOf(change: Change): string {
    return change.kind === 'page' ? subjectOf(change).id : (change.after ?? change.before)!.pageId;
}

export function invert(edit: Edit): Edit {
    return edit
        .map((change) => ({ ...change, before: change.after, after: change.before }) as Change)
        .reverse();
}

/** The same outcome with one change a record: its first state and its last. */
export function squash(edit: Edit): Edit {
    const byId = new Map<string, Change>();
    for (const change of edit) {
        const { id } = subjectOf(change);
        const first = byId.get(id) ?? change;
        if (!first.before && !change.after) byId.delete(id);
        else byId.set(id, { ...change, before: first.before } as Change);
    }
    return [...byId.values()];
}
