import type { InkToken } from '@/theme/pagePalette';
import type { Edit } from '../model/edit';
import { boundsOfSize, type Point } from '../model/geometry';
import type { NoteDocument } from '../model/NoteDocument';
import type { Page } from '../model/page';
import { takingTurns } from '../model/turns';
import { inkAt } from '../paint/grounds';
import type { PageAssets } from '../paint/pictures';
import { setPenDown } from '../paint/slices';
import type { Look } from '../paint/survey';
import type { Failure } from '../paint/Tile';
import { TileCache, type TileUpdate } from '../paint/TileCache';
import { Contacts, type StrokeFinishers } from './Contacts';
import { demandsOf } from './demands';
import type { StageCommand, StageEvent } from './messages';
import type { PageView } from './pageView';
import { ViewMirror } from './ViewMirror';
import type { Anchor, View } from './viewport';

const ZOOM_SETTLES_MS = 150;

export interface EngineParts extends StrokeFinishers {
    readonly document: NoteDocument;
    readonly assets: PageAssets;
    readonly look: Look;
    readonly anchor: Anchor;
    send(command: StageCommand): void;
    /** Something on the page can't be loaded, drawn or edited. Null once that is over. */
    report(pageId: string, failure: Failure | null): void;
}

/** The JS runtime's half of the editor: it follows the stage's view with tiles and edits. */
export class PageEngine extends ViewMirror implements PageView {
    readonly tiles: TileCache;
    readonly contacts: Contacts;
    /** Resolves once the page that the note opens on has been read. Its tiles report a failure. */
    readonly firstRead: Promise<unknown>;
    private readonly unsubscribe: () => void;
    private readonly inTurn = takingTurns();
    /** Set once closing begins. It resolves when the stage has said and drawn its last. */
    private stageClosed: Promise<void> | undefined;
    private onStageClosed: (() => void) | undefined;
    private zooming: ReturnType<typeof setTimeout> | undefined;
    /** Where a contact failed, until the next edit works. */
    private failedPageId: string | undefined;
    private committed = 0;
    private dried = 0;

    constructor(private readonly parts: EngineParts) {
        const { document, assets, look } = parts;
        super(document.pages, parts.anchor, parts.send);
        this.tiles = new TileCache(
            { document, assets, look, concealed: new Set() },
            (update) => this.publish(update),
            parts.report,
        );
        this.contacts = new Contacts(document, parts);
        this.unsubscribe = document.subscribe((edit) => this.follow(edit));
        this.firstRead = document.load(document.pages[this.pageIndex]!.id).catch(() => undefined);
    }

    get isSharp(): boolean {
        return this.hasView && this.tiles.isSharp;
    }

    setLook(look: Look): void {
        this.tiles.setLook(look);
    }

    hear(event: StageEvent): void {
        if (event.type === 'view') return this.followView(event.view);
        void this.inTurn(async () => {
            await this.contacts.handle(event).catch((cause: unknown) => {
                this.failedPageId = this.focus().page.id;
                this.parts.report(this.failedPageId, { cause });
            });
            if (event.type === 'stroke') this.committed = event.stroke.serial;
            else if (event.type === 'closed') this.onStageClosed?.();
            else if (event.type === 'penDown') setPenDown(true);
            else if (event.type === 'penUp') {
                setPenDown(false);
                this.tiles.work();
            }
        });
    }

    /** Resolves once every contact is in the document, those still on their way here included. */
    close(): Promise<void> {
        if (this.stageClosed) return this.stageClosed;
        clearTimeout(this.zooming);
        this.unsubscribe();
        this.tiles.demand([], false);
        this.stageClosed = new Promise((resolve) => (this.onStageClosed = resolve));
        this.send({ type: 'close' });
        return this.stageClosed;
    }

    focus(): { page: Page; at: Point } {
        const page = this.parts.document.pages[this.pageIndex]!;
        const { left, top, right, bottom } = this.visiblePart(page.id) ?? boundsOfSize(page);
        return { page, at: { x: (left + right) / 2, y: (top + bottom) / 2 } };
    }

    inkAt(pageId: string, token: InkToken, at: Point): string {
        return inkAt(this.tiles.look.palette, this.tiles.tonesOf(pageId), token, at);
    }

    conceal(ids: readonly string[]): void {
        this.tiles.conceal(ids);
    }

    private followView(view: View): void {
        if (this.stageClosed) return;
        if (this.hasView && !this.isJumping && view.width !== this.viewport.view.width) {
            clearTimeout(this.zooming);
            this.zooming = setTimeout(() => {
                this.zooming = undefined;
                this.demand();
            }, ZOOM_SETTLES_MS);
        }
        this.mirrorView(view);
        this.demand();
    }

    private follow(edit: Edit): void {
        const { failedPageId } = this;
        if (failedPageId) this.parts.report(failedPageId, this.tiles.failureOf(failedPageId));
        this.failedPageId = undefined;
        this.tiles.follow(edit);
        if (edit.some(({ kind }) => kind === 'page')) this.mirrorPages(this.parts.document.pages);
        else this.tiles.work();
    }

    /** Asks for the pages near the view, and lets the others go. */
    private demand(): void {
        const demands = demandsOf(this.viewport);
        this.parts.document.keepOnly(new Set(demands.map(({ pageId }) => pageId)));
        this.tiles.demand(demands, this.zooming !== undefined);
    }

    private publish(update: TileUpdate): void {
        if (this.stageClosed) {
            void this.stageClosed.then(() => update.retired.forEach((image) => image.dispose()));
            return;
        }
        const dried = update.marksReady ? this.committed : this.dried;
        const isNews =
            dried !== this.dried ||
            update.retired.length > 0 ||
            Object.keys(update.sheets).length > 0;
        this.dried = dried;
        if (isNews) this.send({ type: 'tiles', update, dried });
    }
}
