import { strokeAt } from '@/page/tools/hitTest';
import type { PageTool, ToolStart } from '@/page/tools/tool';
import { playFrom, usePlayback } from '../stores/playback';

/** In screen units: about a fingertip, so that a tap between two letters counts. */
const REACH = 16;

function playStrokeAt({ document, page, at, zoom }: ToolStart): void {
    const stroke = strokeAt(document.contentOf(page.id)!, at, REACH / zoom);
    if (stroke?.audio) void playFrom(stroke.audio);
}

/** A contact plays when it lifts, since a palm's is cancelled instead. */
const PLAYBACK_TOOL: PageTool = {
    begin: (start) => ({ extend() {}, end: () => playStrokeAt(start), cancel() {} }),
    tap: playStrokeAt,
};

/** Takes the pen's place while the note is in playback mode. */
export function usePlaybackTool(noteId: string): PageTool | null {
    return usePlayback(({ recording }) => (recording?.noteId === noteId ? PLAYBACK_TOOL : null));
}
