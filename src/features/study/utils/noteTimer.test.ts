import fc from 'fast-check';
import { AppState } from 'react-native';
import { setPenDown } from '@/page/paint/slices';
import { secondsSpentIn } from '@/services/database/time';
import { disk } from '@test/database';
import { change, rows, travelTo, unstudiedLibrary } from '@test/study/library';
import { ActivityClock } from './ActivityClock';
import { reportActivity, timeNote } from './noteTimer';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const totalsBy = async (column) =>
    Object.fromEntries(
        (await rows(`SELECT ${column} AS k, sum(seconds) AS s FROM time_entries GROUP BY 1`)).map(
            ({ k, s }) => [k, s],
        ),
    );
const appBecomes = (state) => AppState.addEventListener.mock.lastCall[1](state);

let close;

beforeEach(async () => {
    await unstudiedLibrary(2);
    jest.useFakeTimers({ now: new Date('2026-03-04T12:00:00Z') });
    AppState.currentState = 'active';
    close = timeNote('note0');
});

afterEach(async () => {
    setPenDown(false);
    close();
    await pass(0);
    jest.useRealTimers();
    travelTo();
});

test('time is editing for 60 s after a change, and reading otherwise', async () => {
    await pass(20);
    reportActivity('edit');
    await pass(30);
    reportActivity('edit');
    await pass(30);
    reportActivity('read');
    await pass(70);
    expect(await rows('SELECT kind, seconds FROM time_entries ORDER BY start')).toEqual([
        { kind: 'read', seconds: 20 },
        { kind: 'edit', seconds: 90 },
        { kind: 'read', seconds: 40 },
    ]);
});

test('time pauses after 5 minutes idle, and scrolling starts it again', async () => {
    reportActivity('edit');
    await pass(3600);
    expect(await totalsBy('kind')).toEqual({ edit: 60, read: 240 });
    for (let i = 0; i < 3; i++) {
        reportActivity('read');
        await pass(290);
    }
    expect(await totalsBy('kind')).toEqual({ edit: 60, read: 240 + 870 });
});

test('nothing accrues in the background or after closing, even during playback', async () => {
    await pass(7);
    appBecomes('background');
    reportActivity('read');
    await pass(100);
    expect(await totalsBy('kind')).toEqual({ read: 7 });
    appBecomes('active');
    await pass(4);
    close();
    close = () => {};
    reportActivity('edit');
    await pass(100);
    expect(await totalsBy('kind')).toEqual({ read: 11 });
});

test('nothing is written during a stroke, and what fell due is written as it ends', async () => {
    await pass(4);
    setPenDown(true);
    disk.onStatement = jest.fn();
    await pass(9);
    expect(disk.onStatement).not.toHaveBeenCalled();
    setPenDown(false);
    await pass(0);
    expect(await totalsBy('kind')).toEqual({ read: 13 });
});

test.each([false, true])('a killed app loses at most 15 s (pen down: %s)', async (isDown) => {
    setPenDown(isDown);
    for (let second = 1; second <= 70; second++) {
        await pass(1);
        expect(await secondsSpentIn({ kind: 'note', id: 'note0' })).toBeGreaterThanOrEqual(
            second - 15,
        );
    }
    expect(await rows('SELECT seconds FROM time_entries')).toEqual([{ seconds: 70 }]);
});

test('time that failed to save is saved once writes work, even if its note has gone', async () => {
    disk.onStatement = () => {
        throw new Error('disk full');
    };
    reportActivity('edit');
    await pass(80);
    disk.onStatement = () => {};
    await change("DELETE FROM notes WHERE id = 'note0'");
    await pass(10);
    expect(await totalsBy('kind')).toEqual({ edit: 60, read: 30 });
});

test.each([-86_400, -3600, 3600])("setting the device's clock by %i s adds no time", async (by) => {
    await pass(15);
    jest.setSystemTime(Date.now() + by * 1000);
    await pass(15);
    expect(await totalsBy('kind')).toEqual({ read: 30 });
});

async function studyFrom(moment, seconds) {
    close();
    jest.setSystemTime(new Date(moment));
    close = timeNote('note0');
    await pass(seconds);
}

test.each([
    ['UTC', '2026-03-04T23:59:15Z', '2026-03-04', '2026-03-05'],
    ['Asia/Kathmandu', '2026-03-04T23:59:15+05:45', '2026-03-04', '2026-03-05'],
    ['Pacific/Kiritimati', '2026-12-31T23:59:15+14:00', '2026-12-31', '2027-01-01'],
    // The ends of a 23-hour day, a 25-hour day, and a day before one that starts at 01:00.
    ['America/New_York', '2026-03-08T23:59:15-04:00', '2026-03-08', '2026-03-09'],
    ['Europe/Berlin', '2026-10-25T23:59:15+01:00', '2026-10-25', '2026-10-26'],
    ['America/Santiago', '2026-09-05T23:59:15-04:00', '2026-09-05', '2026-09-06'],
    ['America/Santiago', '2026-09-06T23:59:15-03:00', '2026-09-06', '2026-09-07'],
])('in %s, time from %s is split at midnight', async (zone, moment, first, second) => {
    travelTo(zone);
    await studyFrom(moment, 120);
    expect(await totalsBy('day')).toEqual({ [first]: 45, [second]: 75 });
});

test('an hour that the clocks repeat at midnight stays in its day', async () => {
    travelTo('America/Santiago');
    await studyFrom('2026-04-04T23:59:15-03:00', 120);
    expect(await totalsBy('day')).toEqual({ '2026-04-04': 120 });
});

test('travel leaves time on the day where it was spent', async () => {
    travelTo('Asia/Tokyo');
    await studyFrom('2026-03-05T08:00:00+09:00', 100);
    travelTo('America/Los_Angeles');
    await pass(50);
    expect(await totalsBy('day')).toEqual({ '2026-03-05': 100, '2026-03-04': 50 });
});

test('the clock agrees with the rules applied second by second', () => {
    const steps = fc.array(fc.tuple(fc.nat(400), fc.constantFrom('edit', 'read', 'collect')), {
        maxLength: 20,
    });
    const agrees = fc.property(steps, (script) => {
        const clock = new ActivityClock(0);
        const [expected, counted] = [0, 1].map(() => ({ edit: 0, read: 0 }));
        let [now, lastEdit, lastActivity] = [0, -Infinity, 0];
        for (const [wait, step] of [...script, [400, 'collect']]) {
            for (const end = now + wait; now < end; now++) {
                if (now - lastActivity < 300) expected[now - lastEdit < 60 ? 'edit' : 'read']++;
            }
            if (step === 'collect') {
                for (const { kind, from, to } of clock.collect(now * 1000)) {
                    counted[kind] += (to - from) / 1000;
                }
                continue;
            }
            clock.report(step, now * 1000);
            lastActivity = now;
            if (step === 'edit') lastEdit = now;
        }
        expect(counted).toEqual(expected);
    });
    fc.assert(agrees, { seed: 7 });
});
