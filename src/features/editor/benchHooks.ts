// `window.bench`, which benchmarks and browser tests drive. It isn't in release builds.
import { added } from '@/page/model/edit';
import { paperFormat } from '@/page/model/page';
import { newId } from '@/page/model/ids';
import { inkBounds, type Nib } from '@/page/model/stroke';
import { read } from '@/services/database/connection';
import { createNotebook, readNotebooks } from '@/services/database/notebooks';
import { createNote } from '@/services/database/notes';
import { listPages, saveEdit } from '@/services/database/pages';
import { saveOpenNotes } from '@/services/pages';
import { COVER_TOKENS } from '@/theme/colours';
import { NIB_WIDTHS } from './stores/nibs';
import { Session, type ToolName } from './utils/Session';

type Samples = [x: number, y: number, pressure: number][];

interface Scene {
    strokes: Samples[];
    highlights?: Samples[];
    /** The page's corner in the window, and pixels a point. Without it, the page fits the width. */
    view?: { x: number; y: number; zoom: number };
}

const PEN: Nib = { tool: 'pen', colourToken: 'ink-dark', width: NIB_WIDTHS.pen.fine };
const MARKER: Nib = {
    tool: 'highlighter',
    colourToken: 'highlight-yellow',
    width: NIB_WIDTHS.highlighter.medium,
};

let prepared: { noteId: string; view: Scene['view'] };

async function until(isDone: () => unknown): Promise<void> {
    while (!isDone()) await new Promise(requestAnimationFrame);
}

function open(): Session {
    if (!Session.current) throw new Error('No note is open');
    return Session.current;
}

export function installBench(showNote: (noteId: string) => void): void {
    const bench = {
        async prepare(json: string): Promise<void> {
            const { strokes, highlights = [], view } = JSON.parse(json) as Scene;
            const notebookId =
                (await readNotebooks())[0]?.id ?? (await createNotebook('Bench', COVER_TOKENS[0]));
            const place = { notebookId, sectionId: null };
            const noteId = await createNote({
                place,
                title: 'Bench',
                formats: [paperFormat('blank')],
            });
            const pageId = (await listPages(noteId))[0]!.id;
            const edit = [...strokes, ...highlights].map((samples, order) => {
                const nib = order < strokes.length ? PEN : MARKER;
                const points = samples.flatMap((sample) => sample.slice(0, 3));
                const bounds = inkBounds(nib, points);
                return added('stroke', {
                    ...nib,
                    id: newId(),
                    pageId,
                    order,
                    points,
                    bounds,
                    createdAt: Date.now(),
                    audio: null,
                });
            });
            await saveEdit(noteId, edit);
            prepared = { noteId, view };
        },

        async load(): Promise<void> {
            const { noteId, view } = prepared;
            const canvas = (): Element | null =>
                document.querySelector('[data-testid="page-canvas"]');
            showNote(noteId);
            await until(() => Session.current?.document.noteId === noteId && canvas());
            const { engine } = open();
            const page = open().document.pages[0]!;
            if (view) {
                const { left, top, width } = canvas()!.getBoundingClientRect();
                const column = page.width * view.zoom;
                engine.show({
                    pageId: page.id,
                    x: (left - view.x) / column,
                    y: (top - view.y) / column,
                    magnification: column / width,
                });
            }
            await until(
                () =>
                    engine.isSharp &&
                    (!view || Math.abs(engine.placementOf(page.id)!.zoom - view.zoom) < 1e-6),
            );
        },

        takesInput: (): boolean => Session.current?.engine.hasView ?? false,

        tool(name: ToolName): boolean {
            open().pickTool(name);
            return true;
        },

        count: (): number =>
            open().document.contentOf(open().engine.focus().page.id)?.strokes.length ?? 0,

        view(): { x: number; zoom: number } {
            const { x, zoom } = open().engine.placementOf(open().engine.focus().page.id)!;
            return { x, zoom };
        },

        async stored(): Promise<number[]> {
            await saveOpenNotes();
            const pageId = open().engine.focus().page.id;
            const rows = await read((sql) =>
                sql.all<{ points: Uint8Array }>('SELECT points FROM strokes WHERE page_id = ?', [
                    pageId,
                ]),
            );
            return rows.flatMap(({ points }) => [...points]);
        },

        /** Resolves once all that is in view is painted and on screen. */
        async settled(): Promise<void> {
            for (let frames = 0; frames < 3; frames++) {
                await until(() => open().engine.isSharp);
                await new Promise(requestAnimationFrame);
            }
        },
    };
    Object.assign(globalThis, { bench });
}
