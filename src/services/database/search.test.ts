import { change, unstudiedLibrary } from '@test/study/library';
import { write } from './connection';
import { foldText } from './fold';
import { pagesWithoutText } from './pdfs';
import { HITS_PER_GROUP, searchLibrary, searchWords } from './search';
import { deleteTag, listTags, renameTag, tagIdsOf, tagNote, untagNote } from './tags';

const reword = (table, column, id, text) =>
    write((sql) =>
        sql.run(`UPDATE ${table} SET ${column} = ?, folded = ? WHERE id = ?`, [
            text,
            foldText(text),
            id,
        ]),
    );

async function found(query, tagIds = []) {
    const groups = await searchLibrary(searchWords(query), tagIds);
    return Object.fromEntries(
        groups.map(({ group, hits }) => [group, hits.map((hit) => hit.pageId ?? hit.id)]),
    );
}

const tagCounts = async () => (await listTags()).map((tag) => [tag.name, tag.noteCount]);
const tagId = async (name) => (await listTags()).find((tag) => tag.name === name).id;

beforeEach(async () => {
    await unstudiedLibrary(60);
    await change('DELETE FROM tags');
});

describe('search', () => {
    test('covers names, titles, lines, elements, PDF text and tags', async () => {
        await reword('notebooks', 'name', 'notebook0', 'Écologie');
        await reword('sections', 'name', 'section1', 'ÉCOSYSTÈMES');
        await reword('notes', 'title', 'note1', 'Economy');
        await reword('text_lines', 'text', 'line20', 'A gecko, an école');
        await reword('text_lines', 'text', 'line21', 'Second on the page');
        await tagNote('note5', 'Éco');
        await change(`
            INSERT INTO elements VALUES ('box', 'page3', 'textbox', 0, 0, 9, 9, 0, '{}', 'Deco', 'deco');
            INSERT INTO imported_pdfs (id, file_name, page_count, file_path) VALUES ('pdf', 'a', 9, 'a');
            INSERT INTO pdf_texts (pdf_id, pdf_page, text, folded)
                VALUES ('pdf', 7, 'Record', 'record'), ('pdf', 8, 'Not imported eco', 'eco');
            INSERT INTO pages (id, note_id, page_index, paper_style, pdf_id, pdf_page, width, height)
                VALUES ('slide', 'note4', 1, 'blank', 'pdf', 7, 9, 9)`);
        expect(await found('eco')).toEqual({
            notebooks: ['notebook0', 'section1'],
            titles: ['note1'],
            text: ['page2', 'page3', 'slide'],
            tags: ['note5'],
        });
        const { hits } = (await searchLibrary(['eco'], [])).find(({ group }) => group === 'text');
        expect(hits.map((hit) => [hit.name, hit.pageNumber, hit.text])).toEqual([
            ['Note 3', 1, 'A gecko, an école'],
            ['Note 4', 1, 'Deco'],
            ['Note 5', 2, 'Record'],
        ]);
    });

    test.each(['%', '_', '\\', "'", '"', "'; DROP TABLE notes; --", '?1', '\\%'])(
        'takes %s as plain text',
        async (query) => {
            expect(await found(query)).toEqual({});
            await reword('notes', 'title', 'note1', `a${query}b`);
            expect(await found(query)).toEqual({ titles: ['note1'] });
        },
    );

    test('wants every word, in any order and across line breaks and NULs', async () => {
        await reword('text_lines', 'text', 'line0', 'Деление\0\nклетки');
        expect(await found('  КЛЕТКИ деление ')).toEqual({ text: ['page0'] });
        expect(await found('клетки ядро')).toEqual({});
        expect(await found('  ')).toEqual({});
    });

    test('keeps to notes that carry every chosen tag', async () => {
        await tagNote('note1', 'exam');
        await tagNote('note2', 'exam');
        await tagNote('note2', 'hard');
        const [exam, hard] = [await tagId('exam'), await tagId('hard')];
        expect(await found('', [exam])).toEqual({ tags: ['note1', 'note2'] });
        expect(await found('note', [exam, hard])).toEqual({ titles: ['note2'] });
        expect(await found('subject', [exam])).toEqual({});
    });

    test('D3: a damaged row costs no other its place', async () => {
        await change(`
            UPDATE text_lines SET text = CAST(text AS BLOB);
            INSERT INTO imported_pdfs VALUES ('lost', 'a', 9, 'a'), ('pdf', 'b', 9, 'b');
            UPDATE pages SET pdf_id = 'lost' WHERE id = 'page0';
            UPDATE pages SET pdf_id = 'pdf', pdf_page = 'two' WHERE id = 'page1';
            UPDATE pages SET pdf_id = 'pdf', pdf_page = 3 WHERE id = 'page2'`);
        expect(await pagesWithoutText()).toEqual([
            { pdfId: 'pdf', filePath: 'b', pageNumbers: [3] },
        ]);
        expect((await searchLibrary(['mito'], []))[0].hits[0].text).toBe('mitochondria');
    });

    test('says when a group has more than it gives', async () => {
        const [titles] = await searchLibrary(['note'], []);
        expect([titles.hits.length, titles.hasMore]).toEqual([HITS_PER_GROUP, true]);
    });
});

describe('tags', () => {
    test('are one whatever their case, and two if their accents differ', async () => {
        for (const name of ['Año', 'AÑO', 'ano', 'Био', 'био', '\u200eбио\u200b'])
            await tagNote('note0', name);
        await tagNote('note1', 'año');
        expect(await tagCounts()).toEqual([
            ['Año', 2],
            ['ano', 1],
            ['Био', 1],
        ]);
    });

    test('merge when renamed alike, and every note keeps one', async () => {
        await tagNote('note0', 'bio');
        await tagNote('note1', 'bio');
        await tagNote('note1', 'biology');
        await tagNote('note2', 'biology');
        expect(await renameTag(await tagId('bio'), 'Bio')).toBe('renamed');
        expect(await renameTag(await tagId('Bio'), 'Biology')).toBe('merged');
        expect(await tagCounts()).toEqual([['Biology', 3]]);
    });

    test('leave a note, or every note', async () => {
        for (const id of ['note0', 'note1', 'note2']) await tagNote(id, 'bio');
        await untagNote('note0', await tagId('bio'));
        await change("DELETE FROM notes WHERE id = 'note1'");
        expect(await tagCounts()).toEqual([['bio', 1]]);
        await deleteTag(await tagId('bio'));
        expect([await tagCounts(), await tagIdsOf('note2')]).toEqual([[], []]);
    });
});
