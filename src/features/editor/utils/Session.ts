import { selectionAsync } from 'expo-haptics';
import * as v from 'valibot';
import { createStore } from 'zustand';
import type { ComposeTool } from '@/features/compose';
import { audioMarkAt, closePlayback } from '@/features/lecture';
import { snapToPrint } from '@/features/pdf';
import { reportActivity } from '@/features/study';
import { rememberStylus } from '@/features/stylus';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page } from '@/page/model/page';
import type { Look } from '@/page/paint/survey';
import type { Failure } from '@/page/paint/Tile';
import type { StageEvent, StageSetup } from '@/page/stage/messages';
import { PageEngine } from '@/page/stage/PageEngine';
import type { Anchor } from '@/page/stage/viewport';
import type { PageTool } from '@/page/tools/tool';
import { saveLastView, type Note } from '@/services/database/notes';
import { pageAssets, type OpenNote } from '@/services/pages';
import { linkStage } from './linkStage';
import type { StageLink } from './types';

export type ToolName = 'pen' | 'highlighter' | 'eraser' | ComposeTool;

export interface SessionState {
    readonly tool: ToolName;
    readonly ruler: boolean;
    /** The stylus is asking for the eraser, whatever the tool. */
    readonly eraserHeld: boolean;
    readonly showsStrip: boolean;
    /** A new value each time that the student turns to a page by adding it or from the strip. */
    readonly turn: { readonly page: Page } | null;
    /** Why a page can't be shown in full, by page id. */
    readonly problems: Readonly<Record<string, string | undefined>>;
}

const VIEW_SAVE_MS = 400;

const StoredAnchor = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ pageId: v.string(), x: v.number(), y: v.number(), magnification: v.number() }),
);

function firstAnchor(note: Note, pageId: string | undefined): Anchor {
    const stored = v.safeParse(StoredAnchor, note.lastView);
    return stored.success && !pageId
        ? stored.output
        : { pageId: pageId ?? '', x: 0, y: 0, magnification: 1 };
}

/** One note in the editor: its document, engine and stage, and the chosen tool. */
export class Session {
    /** The editor on screen, if any. */
    static current: Session | null = null;

    readonly document: NoteDocument;
    readonly engine: PageEngine;
    readonly stage: StageLink;
    readonly state = createStore<SessionState>(() => ({
        tool: 'pen',
        ruler: false,
        eraserHeld: false,
        showsStrip: false,
        turn: null,
        problems: {},
    }));
    private viewTimer: ReturnType<typeof setTimeout> | undefined;
    private readonly unsubscribe: () => void;

    constructor(
        note: Note,
        private readonly opened: OpenNote,
        look: Look,
        pageId?: string,
    ) {
        const rules = { sideButtonErase: false, fingerDraws: false };
        const idle = {
            palette: look.palette,
            rules,
            nib: null,
            ruler: false,
            toolReach: 0,
            eraserReach: 0,
        };
        this.document = opened.document;
        this.stage = linkStage(idle, (event) => this.hear(event));
        this.engine = new PageEngine({
            document: this.document,
            assets: pageAssets,
            look,
            anchor: firstAnchor(note, pageId),
            send: this.stage.send,
            audioMarkAt: (epochMs) => audioMarkAt(note.id, epochMs),
            snapHighlight: snapToPrint,
            report: (id, failure) => this.report(id, failure),
        });
        this.unsubscribe = this.document.subscribe(() => reportActivity('edit'));
        Session.current = this;
    }

    readonly pickTool = (tool: ToolName): void => {
        closePlayback();
        this.state.setState({ tool });
    };

    turnTo(page: Page): void {
        this.engine.showPage(page.id);
        this.state.setState({ turn: { page } });
    }

    equip(setup: StageSetup, tool: PageTool | null, eraser: PageTool): void {
        this.engine.contacts.equip(tool, eraser);
        this.stage.send({ type: 'setup', setup });
    }

    async close(): Promise<void> {
        if (Session.current === this) Session.current = null;
        this.unsubscribe();
        this.saveView();
        await this.engine.close();
        await this.opened.close();
    }

    private hear(event: StageEvent): void {
        if (event.type === 'eraserHeld') this.state.setState({ eraserHeld: event.held });
        else if (event.type === 'stylusSeen') rememberStylus();
        else if (event.type === 'straightened') void selectionAsync();
        else this.engine.hear(event);

        if (event.type !== 'view') return;
        reportActivity('read');
        clearTimeout(this.viewTimer);
        this.viewTimer = setTimeout(() => this.saveView(), VIEW_SAVE_MS);
    }

    private report(pageId: string, failure: Failure | null): void {
        const reason = failure?.cause instanceof Error ? failure.cause.message : '';
        this.state.setState(({ problems }) => ({
            problems: { ...problems, [pageId]: failure ? reason : undefined },
        }));
    }

    private saveView(): void {
        clearTimeout(this.viewTimer);
        // Losing the place is no loss of work, so it earns no notice.
        saveLastView(this.document.noteId, this.engine.anchor).catch(() => undefined);
    }
}
