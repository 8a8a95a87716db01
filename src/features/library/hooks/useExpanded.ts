import { useState } from 'react';

/**
 * Which folders of a tree are open, and a function that opens or closes one. Those in `usually` are
 * open until the student closes them. It may change, as a fresher outline arrives.
 */
export function useExpanded(
    usually: readonly string[] = [],
): [ReadonlySet<string>, (id: string) => void] {
    const [choices, setChoices] = useState<Record<string, boolean>>({});
    const expanded = new Set(
        [...usually, ...Object.keys(choices)].filter((id) => choices[id] ?? true),
    );
    return [expanded, (id) => setChoices({ ...choices, [id]: !expanded.has(id) })];
}
