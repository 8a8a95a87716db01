import { clockTime } from './clockTime';

it('shows whole seconds, and hours only when there are any', () => {
    const times = [0, 20_999, 3_599_999, 3_725_000].map(clockTime);
    expect(times).toEqual(['0:00', '0:20', '59:59', '1:02:05']);
});
