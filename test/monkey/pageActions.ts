// What a student does in the editor. Each action gets the open note and one of its loaded pages.
import { added, changed, removed } from '@/page/model/edit';
import { newId } from '@/page/model/ids';
import { paperFormat } from '@/page/model/page';
import { deletePage, insertPages, movePage } from '@/page/model/pageEdits';
import { createEraser, ERASER_MODES } from '@/page/tools/eraser';
import { HIGHLIGHT_TOKENS } from '@/theme/pagePalette';
import { strokeThrough } from '../stylus/sheet';
import { runImport, WORDS } from './libraryActions';

const MOST_PAGES = 6;
const HIGHLIGHTER = { tool: 'highlighter', colourToken: HIGHLIGHT_TOKENS[0], width: 14 };

const somewhere = (monkey) => ({ x: monkey.below(300), y: monkey.below(300) });

export const PAGE_ACTIONS = {
    write(monkey, { document, page, content }) {
        const samples = [1, 2, 3].map(() => Object.values(somewhere(monkey)));
        const order = (content.strokes.at(-1)?.order ?? 0) + 1;
        const nib = monkey.below(4) === 0 ? HIGHLIGHTER : {};
        document.commit([
            added('stroke', strokeThrough(samples, { ...nib, pageId: page.id, order })),
        ]);
    },

    erase(monkey, { document, page }) {
        const eraser = createEraser({
            mode: monkey.pick(ERASER_MODES),
            size: 'small',
            highlightsOnly: false,
        });
        const sweep = eraser.begin({ document, page, at: somewhere(monkey), zoom: 1 });
        sweep.extend([somewhere(monkey)]);
        sweep[monkey.pick(['end', 'end', 'cancel'])]();
    },

    type(monkey, { document, page, content: { lines } }) {
        const text = monkey.pick(WORDS);
        const line = monkey.pick([...lines, undefined]);
        if (line) return document.amend([changed('line', line, { text })]);
        const look = { style: 'body', align: 'left', colourToken: 'ink-dark' };
        document.commit([
            added('line', { ...look, id: newId(), pageId: page.id, order: lines.length, text }),
        ]);
    },

    addPhoto: (monkey, { document, page, content }) =>
        monkey.tries(async () => {
            const filePath = `photos/${newId()}.jpeg`;
            await monkey.app.writeFile(monkey.app.mediaPath(filePath), Uint8Array.of(1, 2, 3));
            const frame = { ...somewhere(monkey), w: 80, h: 60 };
            const photo = { id: newId(), pageId: page.id, frame, z: content.elements.length };
            document.commit([added('element', { ...photo, type: 'image', payload: { filePath } })]);
        }),

    removePhoto(monkey, { document, content }) {
        const photo = monkey.pick(content.elements);
        if (photo) document.commit([removed('element', photo)]);
    },

    async addPages(monkey, { document, page }) {
        if (document.pages.length >= MOST_PAGES) return;
        const formats = monkey.below(3)
            ? [paperFormat('grid')]
            : await runImport(monkey, monkey.app.storeAsPages);
        if (formats) document.commit(insertPages(document.pages, page.index + 1, formats));
    },

    movePage(monkey, { document, page }) {
        document.commit(movePage(document.pages, page.index, monkey.below(document.pages.length)));
    },

    deletePage(_, { document, page, content }) {
        if (document.pages.length > 1) document.commit(deletePage(document.pages, page, content));
    },

    undo: (_, { document }) => document.undo(),
    redo: (_, { document }) => document.redo(),
    scrollAway: (_, { document }) => document.keepOnly(new Set()),
    sweep: (monkey) => monkey.tries(monkey.app.sweepMedia),
};
