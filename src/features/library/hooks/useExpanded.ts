import { useState } from 'react';

/** Which folders of a tree are open, and a function that opens or closes one. */
export function useExpanded(
    initial: readonly string[] = [],
): [ReadonlySet<string>, (id: string) => void] {
    const [expanded, setExpanded] = useState(() => new Set(initial));
    function toggle(id: string): void {
        const next = new Set(expanded);
        if (!next.delete(id)) next.add(id);
        setExpanded(next);
    }
    return [expanded, toggle];
}
