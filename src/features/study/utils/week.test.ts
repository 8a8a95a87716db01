import { readShortcuts } from '@/services/database/shortcuts';
import { saveTimeEntries, secondsSpentIn } from '@/services/database/time';
import { disk } from '@test/database';
import { change, rows, travelTo, unstudiedLibrary } from '@test/study/library';
import { loadWeek } from './week';

let entries = 0;
const spend = (noteId, day, seconds) =>
    saveTimeEntries([{ id: `e${entries++}`, noteId, kind: 'edit', start: 0, day, seconds }]);
const weekAt = (localTime) => loadWeek(new Date(localTime));

beforeEach(() => unstudiedLibrary(120));
afterEach(() => travelTo());

describe.each(['UTC', 'America/New_York', 'Pacific/Kiritimati', 'Asia/Kathmandu'])(
    'in %s',
    (zone) => {
        beforeEach(() => travelTo(zone));

        test('the week is Monday to Sunday, averaged over the days so far', async () => {
            await spend('note0', '2026-03-01', 999);
            await spend('note0', '2026-03-02', 600);
            await spend('note1', '2026-03-04', 1500);
            const wednesday = await weekAt('2026-03-04T00:00:00');
            expect(wednesday.days.map((day) => day.seconds)).toEqual([600, 0, 1500, 0, 0, 0, 0]);
            expect(wednesday.averageSeconds).toBe(700);
            expect((await weekAt('2026-03-08T23:59:59')).averageSeconds).toBe(300);
            expect((await weekAt('2026-03-09T00:00:00')).seconds).toBe(0);
        });

        test('a streak takes a minute a day, and today breaks it only by ending', async () => {
            await spend('note0', '2026-03-05', 600);
            await spend('note0', '2026-03-06', 59);
            await spend('note0', '2026-03-07', 60);
            await spend('note0', '2026-03-08', 30);
            await spend('note1', '2026-03-08', 30);
            await spend('note0', '2026-03-09', 59);
            expect((await weekAt('2026-03-08T12:00:00')).streak).toBe(2);
            expect((await weekAt('2026-03-09T23:59:59')).streak).toBe(2);
            expect((await weekAt('2026-03-10T00:00:00')).streak).toBe(0);
            await spend('note0', '2026-03-09', 1);
            expect((await weekAt('2026-03-09T23:59:59')).streak).toBe(3);
        });
    },
);

test("the top note and notebook are this week's, and need not go together", async () => {
    await spend('note5', '2026-03-01', 9000);
    await spend('note0', '2026-03-02', 400);
    await spend('note1', '2026-03-03', 400);
    await spend('note100', '2026-03-03', 500);
    expect(await weekAt('2026-03-04T12:00:00')).toMatchObject({
        topNote: { name: 'Note 101', seconds: 500 },
        topNotebook: { name: 'Subject 1', seconds: 800 },
    });
});

test('daily totals and the streak outlive a deleted notebook', async () => {
    await spend('note0', '2026-03-03', 400);
    await change("DELETE FROM notebooks WHERE id = 'notebook0'");
    expect(await weekAt('2026-03-04T12:00:00')).toMatchObject({
        seconds: 400,
        streak: 1,
        topNote: null,
        topNotebook: null,
    });
});

test('totals roll up through nested sections, and follow a move', async () => {
    const totals = () =>
        Promise.all(
            ['section2', 'section1', 'section0', 'notebook0', 'notebook1'].map((id) =>
                secondsSpentIn({ kind: id.slice(0, -1), id }),
            ),
        );
    await change(`
        UPDATE sections SET parent_section_id = 'section0' WHERE id = 'section1';
        UPDATE sections SET parent_section_id = 'section1' WHERE id = 'section2';
        UPDATE notes SET section_id = NULL WHERE id = 'note1'`);
    await spend('note40', '2026-03-02', 1);
    await spend('note20', '2026-03-02', 10);
    await spend('note0', '2026-03-02', 100);
    await spend('note1', '2026-03-02', 1000);
    expect(await totals()).toEqual([1, 11, 111, 1111, 0]);
    await change(
        "UPDATE notes SET notebook_id = 'notebook1', section_id = NULL WHERE id = 'note20'",
    );
    expect(await totals()).toEqual([1, 1, 101, 1101, 10]);
});

test('Home and the totals never read through all the notes or all the time', async () => {
    const statements = [];
    disk.onStatement = (statement) => statements.push(statement);
    await loadWeek(new Date());
    await readShortcuts();
    for (const kind of ['note', 'section', 'notebook']) await secondsSpentIn({ kind, id: 'any' });
    disk.onStatement = () => {};

    const plans = await Promise.all(statements.map((query) => rows(`EXPLAIN QUERY PLAN ${query}`)));
    const steps = plans.flat().map((step) => step.detail);
    expect(steps.filter((step) => /^SCAN (note|page|time|day|earlier)(?!book)/.test(step))).toEqual(
        ['SCAN notes USING INDEX favourite_notes', 'SCAN notes USING INDEX notes_by_opening'],
    );
});
