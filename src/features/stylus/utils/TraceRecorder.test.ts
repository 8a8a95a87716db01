import { readdirSync, readFileSync } from 'node:fs';
import { Hand, line, PEN } from '@test/stylus/hand';
import { android, callsOf } from '@test/stylus/phonePayloads';
import { mountPhoneSurface } from '@test/stylus/phoneSurface';
import { LONGEST_TRACE, TraceRecorder } from './TraceRecorder';

const FOLDER = 'test/stylus/traces';

test.each(readdirSync(FOLDER))('the trace %s replays to its actions', (file) => {
    const { rules, samples, actions } = JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8'));
    const recorder = new TraceRecorder(rules);
    const surface = mountPhoneSurface((batch) => batch.forEach((sample) => recorder.feed(sample)));

    callsOf(samples, android()).forEach(surface.deliver);

    expect(recorder.trace.actions).toEqual(actions);
});

test('a full trace stops growing, while the reading goes on', () => {
    const recorder = new TraceRecorder({ sideButtonErase: true, fingerDraws: true });
    const hand = new Hand();
    for (const at of line({ x: 0, y: 0 }, { x: 9, y: 9 }, LONGEST_TRACE))
        hand.report(PEN, 'hover', at);
    hand.report(PEN, 'down').samples.forEach((sample) => recorder.feed(sample));

    expect(recorder.trace.samples).toHaveLength(LONGEST_TRACE);
    expect(recorder.trace.actions).toEqual([]);
    expect(recorder.reading.action).toBe('write');
});
