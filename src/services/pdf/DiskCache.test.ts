import { storage } from '@test/standIns/expo-file-system';
import { cachePath, listFiles } from '@/services/files';
import { DiskCache } from './DiskCache';

const folder = cachePath('pdfs');
const bytes = (value) => new Uint8Array(40).fill(value);

beforeEach(storage.wipe);

test('the least recently used files go when the budget is passed, also after a restart', async () => {
    const cache = new DiskCache(folder, 100);
    await cache.put('a.pdf/1', bytes(1));
    await cache.put('a.pdf/2', bytes(2));
    await cache.get('a.pdf/1');
    await cache.put('b.pdf/1', bytes(3));
    expect(await cache.get('a.pdf/2')).toBeNull();

    const restarted = new DiskCache(folder, 100);
    expect(await restarted.get('a.pdf/1')).toEqual(bytes(1));
    await restarted.put('b.pdf/2', bytes(4));
    expect(await restarted.get('b.pdf/1')).toBeNull();
    expect(await listFiles(folder)).toHaveLength(2);
});
