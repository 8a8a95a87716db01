import { strokeAt } from '@/page/tools/hitTest';
import type { PageTool, ToolStart } from '@/page/tools/tool';
import { playFrom } from '../stores/playback';

/** In screen units: about a fingertip, so that a tap between two letters counts. */
const REACH = 16;

function playStrokeAt({ document, page, at, zoom }: ToolStart): void {
    const stroke = strokeAt(document.contentOf(page.id)!, at, REACH / zoom);
    if (stroke?.audio) void playFrom(stroke.audio);
}

/** Takes the pen's place in playback mode. A contact plays when it lifts, since a palm's cancels. */
export const playbackTool: PageTool = {
    begin: (start) => ({ extend() {}, end: () => playStrokeAt(start), cancel() {} }),
    tap: playStrokeAt,
};
