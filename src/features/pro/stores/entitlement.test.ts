import { freshLibrary } from '@test/database';
import { SHAPE_KINDS } from '@/page/model/element';
import { PAPER_STYLES } from '@/page/model/page';
import { connectStore } from '@/services/billing';
import { createStandInStore } from '@/services/billing/standInStore';
import { loadSettings } from '@/services/database/settings';
import { buyPro, isAllowed, recheckPro, restorePro } from './entitlement';

let store;
const isPro = () => isAllowed({ kind: 'recording' });

beforeEach(async () => {
    await freshLibrary();
    store = createStandInStore();
    connectStore(store);
});
afterEach(() => jest.useRealTimers());

test('the free plan stops exactly at its limits, and Pro has none', async () => {
    const upTo20 = Array.from({ length: 20 }, (_, at) => at + 1);
    const allowance = () => ({
        notebooks: upTo20.filter((count) => isAllowed({ kind: 'notebooks', count })).length,
        levels: upTo20.filter((depth) => isAllowed({ kind: 'sectionDepth', depth })).length,
        pages: upTo20.filter((count) => isAllowed({ kind: 'pdfPages', count })).length,
        shapes: SHAPE_KINDS.filter((shape) => isAllowed({ kind: 'shape', shape })),
        papers: PAPER_STYLES.filter((style) => isAllowed({ kind: 'paper', style })),
        extras: ['move', 'recording', 'notebookExport', 'selectiveBackup', 'merge'].filter((kind) =>
            isAllowed({ kind }),
        ).length,
    });
    expect(allowance()).toEqual({
        notebooks: 3,
        levels: 1,
        pages: 10,
        shapes: ['line', 'rectangle', 'ellipse', 'arrow'],
        papers: ['blank', 'ruled', 'grid', 'dotted'],
        extras: 0,
    });
    await buyPro();
    expect(allowance()).toEqual({
        notebooks: 20,
        levels: 20,
        pages: 20,
        shapes: SHAPE_KINDS,
        papers: PAPER_STYLES,
        extras: 5,
    });
});

test.each([
    ['success', buyPro, 'unlocked'],
    ['refusal', buyPro, 'unreachable'],
    ['unreachable', buyPro, 'unreachable'],
    ['success', restorePro, 'unlocked'],
    ['refusal', restorePro, 'noPurchase'],
    ['unreachable', restorePro, 'unreachable'],
])('when the store answers with %s, %p ends as %s', async (answer, request, outcome) => {
    store.answer(answer);
    expect(await request()).toBe(outcome);
    await loadSettings();
    expect(isPro()).toBe(outcome === 'unlocked');
});

test('a build with no store sells nothing', async () => {
    connectStore(undefined);
    expect([await buyPro(), isPro()]).toEqual(['unreachable', false]);
});

test('a silent store is given 15 seconds', async () => {
    jest.useFakeTimers();
    store.answer('silence');
    const ended = jest.fn();
    buyPro().then(ended);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(ended).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(ended).toHaveBeenCalledWith('unreachable');
    expect(isPro()).toBe(false);
});

test.each([
    ['success', true],
    ['unreachable', true],
    ['refusal', false],
])('after a recheck that meets %s, Pro is %s', async (answer, stays) => {
    await buyPro();
    store.answer(answer);
    await recheckPro();
    await loadSettings();
    expect(isPro()).toBe(stays);
});
