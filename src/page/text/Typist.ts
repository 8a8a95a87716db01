import type { Edit } from '../model/edit';
import type { NoteDocument } from '../model/NoteDocument';
import { deletePage } from '../model/pageEdits';
import { formatOf, isListItem, type LineFormat, type TextLine } from '../model/textLine';
import { Caret, type CaretPlace } from './Caret';
import { placeLines, roomBelow } from './column';
import { reflow, type FlowStep, type Unsettled } from './flow';
import type { FontSource } from './fonts';
import { holdsOnlyLines, lineChanges, retype, spliceLines } from './lineLists';
import { PASTE_LIMIT, plainText, untouchedTail } from './plainText';
import { TypingHistory } from './TypingHistory';

/** A pause this long starts a new undo step. */
const PAUSE_MS = 2000;

/** Turns what a text input reports into edits of a note's typed lines. */
export class Typist {
    readonly caret: Caret;
    private readonly history: TypingHistory;
    private readonly flows = new Set<Promise<void>>();
    private lastKey = { time: 0, jumps: 0 };

    constructor(
        private readonly document: NoteDocument,
        private readonly source: FontSource,
        private readonly onFailure: (error: unknown) => void,
    ) {
        this.caret = new Caret(document, source);
        this.history = new TypingHistory(document);
        document.subscribe((edit) => {
            if (!this.history.isRecording) this.caret.recover(edit).catch(onFailure);
        });
    }

    /** Resolves when the text has finished flowing across pages. */
    async settled(): Promise<void> {
        await Promise.all(this.flows);
    }

    /** Gives the caret's line this text, which may hold line breaks. False if it is too long. */
    type(input: string): boolean {
        const { place } = this.caret;
        if (!place) return true;
        const { line } = place.placed;
        if (input.length - line.text.length > PASTE_LIMIT.characters) return false;
        const text = plainText(input);
        if (text.split('\n').length > PASTE_LIMIT.lines) return false;

        const tail = untouchedTail(line.text, text);
        const lines = retype(line, text, tail);
        const isPlain = lines[0]!.text === input;
        const now = Date.now();
        const continues = now - this.lastKey.time < PAUSE_MS && place.jumps === this.lastKey.jumps;
        if (!continues || !isPlain) this.startStep();
        this.replace(place, lines, tail, isPlain);
        this.lastKey = { time: now, jumps: this.caret.place?.jumps ?? 0 };
        return true;
    }

    format(patch: Partial<LineFormat>): void {
        const { place } = this.caret;
        if (!place) return;
        const { line } = place.placed;
        this.startStep();
        this.replace(place, [{ ...line, ...patch }], line.text.length - place.offset);
    }

    /** Backspace at the start of a line: leaves its list, or joins the line above. */
    joinAbove(): void {
        const { place } = this.caret;
        if (!place) return;
        if (isListItem(place.placed.line)) return this.format({ style: 'body' });
        const above = this.caret.neighbour(-1);
        if (!above) return;
        // Blank rows that were never stored have nothing to delete.
        if (place.index >= this.stored(place.page.id).length) return void this.caret.cross('left');
        this.caret.jump(above, above.text.length);
        this.joinBelow();
    }

    /** Delete at the end of a line. */
    joinBelow(): void {
        const { place } = this.caret;
        const below = place && this.caret.neighbour(1);
        if (!below || !this.stored(below.pageId).includes(below)) return;
        const { line } = place.placed;
        const format = formatOf(line.text ? line : below);
        const joined = { ...line, ...format, text: line.text + below.text };

        this.startStep();
        const unsettled = this.unsettled(below.pageId, place);
        this.history.record(this.removal(below));
        const lines = this.stored(line.pageId);
        this.replace({ ...place, lines }, [joined], below.text.length);
        this.flow(unsettled);
    }

    /** Removes a line, and its page too if that is paper with nothing else on it. */
    private removal(line: TextLine): Edit {
        const page = this.document.page(line.pageId)!;
        const content = this.document.contentOf(line.pageId)!;
        const { lines } = content;
        return lines.length === 1 && holdsOnlyLines(content) && !page.pdfPageRef
            ? deletePage(this.document.pages, page, content)
            : lineChanges(lines, spliceLines(lines, lines.indexOf(line), 1, []));
    }

    private stored(pageId: string): readonly TextLine[] {
        return this.document.contentOf(pageId)?.lines ?? [];
    }

    private unsettled(pageId: string, { fonts }: CaretPlace): Unsettled {
        const page = this.document.page(pageId)!;
        const formerRoom = roomBelow(placeLines(fonts, page, this.stored(pageId)), page);
        return { pageId, formerRoom };
    }

    /** Text that is still flowing belongs to the step before, so that step goes on. */
    private startStep(): void {
        if (this.flows.size === 0) this.history.endRun();
    }

    /** Puts `lines` in place of the caret's line, with the caret `tail` characters from their end. */
    private replace(place: CaretPlace, lines: TextLine[], tail: number, isPlain = false): void {
        const { fonts, page, index } = place;
        const before = this.stored(page.id);
        const kept = place.lines.slice(0, Math.max(before.length, index + 1));
        const after = spliceLines(kept, index, 1, lines);
        const unsettled = this.unsettled(page.id, place);
        const placed = placeLines(fonts, page, after);
        this.history.record(lineChanges(before, after));

        const line = lines.at(-1)!;
        if (isPlain) this.caret.stand(line, line.text.length - tail);
        else this.caret.jump(line, line.text.length - tail);

        const sameRoom = roomBelow(placed, page) === unsettled.formerRoom;
        if (!isPlain || !sameRoom || !this.source.ready(line.text)) this.flow(unsettled);
    }

    private flow(start: Unsettled): void {
        const flowing = reflow(this.document, this.source, start, (step) => this.apply(step))
            .then(() => this.caret.refresh())
            .catch(this.onFailure)
            .finally(() => this.flows.delete(flowing));
        this.flows.add(flowing);
    }

    private apply({ edit, moved }: FlowStep): void {
        const { place } = this.caret;
        this.history.record(edit);
        const arrived = place && moved.get(place.placed.line.id);
        if (arrived) this.caret.carry(arrived, place.offset);
        else this.caret.refresh();
    }
}
