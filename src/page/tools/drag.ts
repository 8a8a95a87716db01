import type { Edit } from '../model/edit';
import type { Point } from '../model/geometry';
import type { Draft } from '../model/NoteDocument';
import { distance, pointWithin } from './frames';
import type { PageTool, ToolGesture, ToolStart } from './tool';

/** In screen units. A contact that stays this near its start is a tap. */
const TAP_SLOP = 5;

/** A tool for which any contact counts as a tap where it began. */
export function tapTool(tap: (start: ToolStart) => void): PageTool {
    return { tap, begin: (start) => ({ extend() {}, end: () => tap(start), cancel() {} }) };
}

/** A contact that is a tap, or else a drag whose changes show at once and undo as one. */
export function tapOrDrag(
    { document, page, at, zoom }: ToolStart,
    onTap: () => void,
    dragTo: (to: Point) => Edit,
): ToolGesture {
    let draft: Draft | undefined;
    return {
        extend(path) {
            const to = path.at(-1);
            if (!to || (!draft && distance(at, to) * zoom < TAP_SLOP)) return;
            const edit = dragTo(pointWithin(to, page));
            (draft ??= document.draft()).apply(edit);
        },
        end: () => (draft ? draft.commit() : onTap()),
        cancel: () => draft?.cancel(),
    };
}
