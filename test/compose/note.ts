import { applyToContent, EMPTY_CONTENT, type PageContent } from '@/page/model/content';
import { pageIdOf } from '@/page/model/edit';
import { NoteDocument } from '@/page/model/NoteDocument';
import { createPage, paperFormat, type Page, type PageFormat } from '@/page/model/page';
import { Typist } from '@/page/text/Typist';
import { bundledFonts } from './fonts';

export const SLIDE: PageFormat = {
    width: 720,
    height: 405,
    paperStyle: 'blank',
    pdfPageRef: { pdfId: 'slides', pageNumber: 1 },
};

/** A note with its first page loaded, and a way to open it again from what was saved. */
export async function openNote(formats = [paperFormat('ruled')]) {
    const saved = new Map<string, PageContent>();
    const open = async (pages: readonly Page[]) => {
        const document = new NoteDocument('note', pages, {
            loadPage: async (id) => saved.get(id) ?? EMPTY_CONTENT,
            save(edit) {
                for (const change of edit) {
                    const id = pageIdOf(change);
                    saved.set(id, applyToContent(saved.get(id) ?? EMPTY_CONTENT, [change]));
                }
            },
        });
        await document.load(pages[0]!.id);
        return document;
    };
    const document = await open(formats.map((format, i) => createPage('note', i, format)));
    return { document, reopen: () => open(document.pages) };
}

/** A person at the keyboard, with the text input that stands between them and the typist. */
export async function startTyping(document: NoteDocument) {
    const typist = new Typist(document, bundledFonts, (error) => {
        throw error;
    });
    const { caret } = typist;
    await caret.moveTo(document.pages[0]!, { x: 0, y: 0 });
    const around = () => {
        const { placed, offset } = caret.place!;
        return [placed.text.slice(0, offset), placed.text.slice(offset)] as const;
    };
    return {
        typist,
        caret,
        /** The caret's line, with a bar for the caret. */
        shown: () => around().join('|'),
        async insert(text: string) {
            const accepted = typist.type(around().join(text));
            await typist.settled();
            return accepted;
        },
        async backspace() {
            const [head, tail] = around();
            if (head) typist.type(head.slice(0, -1) + tail);
            else typist.joinAbove();
            await typist.settled();
        },
    };
}

export async function textByPage(document: NoteDocument): Promise<string[][]> {
    const contents = await Promise.all(document.pages.map(({ id }) => document.load(id)));
    return contents.map(({ lines }) => lines.map(({ text }) => text));
}
