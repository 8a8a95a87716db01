import fc from 'fast-check';
import { zipSync } from 'fflate';
import { writeSealed } from '@/services/crypto';
import { encodeBlock } from '@/services/database/dump/dumpFile';
import { LIBRARY_FORMAT } from '@/services/database/migrations';
import { childPath, mediaPath, readFile, withTempFolder, writeFile } from '@/services/files';
import { backUp, leftovers, restore } from '@test/backups';
import { addFullNotebook, freshDevice, libraryState, query } from '@test/sampleLibrary';
import { storage } from '@test/standIns/expo-file-system';
import { BackupTooNewError, DUMP_NAME, isDamage } from './archive';

// From docs/formats.md.
const BODY_AT = 56;
const SEALED_SEGMENT = 2 ** 19 + 28;

let library;

async function expectRefused(bytes, isExpected = isDamage) {
    const outcome = await restore(bytes).then(
        () => 'restored',
        (error) => (isExpected(error) ? 'refused' : error),
    );
    expect(outcome).toBe('refused');
}

/** A file with a sound seal around any contents, as anyone with a copy of the app can make. */
const sealed = (contents, format = LIBRARY_FORMAT) =>
    withTempFolder(async (folder) => {
        const to = childPath(folder, 'sealed');
        await writeSealed(to, format, (append) => append(contents));
        return readFile(to);
    });

const sealedZip = (files, level = 0) =>
    sealed(zipSync({ [DUMP_NAME]: new Uint8Array(), ...files }, { level }));

beforeEach(async () => {
    await freshDevice();
    library = await addFullNotebook('Biology');
});

/** Runs `attempts`, then checks that they left no trace. */
async function harmless(attempts) {
    const before = await libraryState();
    await attempts();
    expect(await libraryState()).toEqual(before);
    expect(await leftovers()).toEqual([]);
}

describe('an altered file is refused', () => {
    test('for each byte of the header, and bytes all through the rest', async () => {
        const backup = await backUp();
        const anywhere = fc.tuple(fc.nat(backup.length - 1), fc.integer({ min: 1, max: 255 }));
        const header = Array.from({ length: BODY_AT + 12 }, (_, at) => [at, 1 << (at % 8)]);
        const changes = [
            ...header,
            [backup.length - 1, 1],
            ...fc.sample(anywhere, { seed: 9, numRuns: 120 }),
        ];
        await harmless(async () => {
            for (const [at, bits] of changes) {
                const altered = Buffer.from(backup);
                altered[at] ^= bits;
                await expectRefused(altered);
            }
        });
        await expect(restore(backup)).resolves.toMatchObject({ mode: 'replace' });
    }, 30_000);

    test('when it is cut, extended, reordered or spliced with another', async () => {
        await writeFile(mediaPath(library.files.pdf), new Uint8Array(2 * SEALED_SEGMENT));
        const parts = (file) => [
            file.subarray(0, BODY_AT),
            ...[0, 1, 2].map((n) =>
                file.subarray(BODY_AT + n * SEALED_SEGMENT).subarray(0, SEALED_SEGMENT),
            ),
        ];
        const [head, one, two, last] = parts(await backUp());
        const [otherHead, otherOne] = parts(await backUp());
        await harmless(async () => {
            for (const pieces of [
                [],
                [head.subarray(0, 10)],
                [head],
                [head, one],
                [head, one, two],
                [head, one, two, last.subarray(0, -1)],
                [head, one, two, last, Buffer.of(0)],
                [head, one, two, last, last],
                [head, one, last],
                [head, one, one, last],
                [head, two, one, last],
                [head, otherOne, two, last],
                [otherHead, one, two, last],
            ]) {
                await expectRefused(Buffer.concat(pieces));
            }
        });
        await expect(restore(Buffer.concat([head, one, two, last]))).resolves.toMatchObject({
            mode: 'replace',
        });
    }, 30_000);
});

test('D4: a backup of a newer format has a refusal of its own', () =>
    harmless(async () => {
        await expectRefused(
            await sealed(Uint8Array.of(1), LIBRARY_FORMAT + 1),
            (error) => error instanceof BackupTooNewError,
        );
    }));

describe('a sound seal is no reason to trust', () => {
    const dumpOf = (block) => ({ [DUMP_NAME]: encodeBlock(block) });
    const setting = { table: 'settings', columns: ['key', 'value'], rows: [['look', '1']] };

    test('the archive', () =>
        harmless(async () => {
            await expectRefused(await sealed(Uint8Array.of(1, 2, 3)));
            await expectRefused(await sealed(zipSync({ 'a.pdf': Uint8Array.of(1) })));
            await expectRefused(await sealedZip({ 'big.pdf': new Uint8Array(1e6) }, 6));
            for (const name of ['../a.pdf', '/a.pdf', 'pdfs/a.pdf', '..\\a.pdf', '..']) {
                await expectRefused(await sealedZip({ [name]: Uint8Array.of(1) }));
            }
        }));

    test('the dump', () =>
        harmless(async () => {
            for (const block of [
                { ...setting, table: 'settings; DROP TABLE notes' },
                { ...setting, table: 'sqlite_schema' },
                { ...setting, columns: ['key', 'value) SELECT 1, 2 --'] },
                { ...setting, rows: [['look', null]] },
                { ...setting, rows: [['look', { a: 1 }]] },
                { ...setting, rows: [['look', [5]]] },
                { ...setting, rows: [...setting.rows, ...setting.rows] },
            ]) {
                await expectRefused(await sealedZip(dumpOf(block)));
            }
            await expectRefused(
                await sealedZip({ [DUMP_NAME]: encodeBlock(setting).subarray(0, -1) }),
            );
        }));

    test.each([
        "UPDATE strokes SET page_id = 'nowhere'",
        'UPDATE sections SET parent_section_id = id',
        'UPDATE sections SET depth = 1',
        'UPDATE sections SET depth = depth + 1',
        'INSERT INTO sections SELECT id, id, NULL, name, folded, 1, 0 FROM notebooks',
        "UPDATE notebooks SET name = x'00'",
        'UPDATE notes SET updated_at = 1e300',
        "UPDATE notes SET updated_at = 'today'",
    ])('rows after %s', async (change) => {
        await query('PRAGMA foreign_keys = OFF');
        await query(change);
        const backup = await backUp();
        await harmless(() => expectRefused(backup));
    });

    test("a row's path, which places no file outside the media folder", async () => {
        const pdf = {
            table: 'imported_pdfs',
            columns: ['id', 'file_name', 'page_count', 'file_path'],
        };
        const rows = ['../a.pdf', 'pdfs/../../a.pdf', '/a.pdf'].map((path) => [path, 'A', 1, path]);
        const moves = [];
        const backup = await sealedZip({ ...dumpOf({ ...pdf, rows }), 'a.pdf': Uint8Array.of(1) });
        storage.onChange = (action, path) => action === 'move' && moves.push(path);
        await restore(backup);
        expect(moves.filter((path) => path.endsWith('a.pdf'))).toEqual([]);
    });

    test("a claim to the device's settings", async () => {
        const rows = [
            ['device.pro', 'true'],
            ['look', '1'],
        ];
        await restore(await sealedZip(dumpOf({ ...setting, rows })));
        expect(await query('SELECT key FROM settings')).toEqual([{ key: 'look' }]);
    });
});
