import { travels } from './selection';
import { writeWithStaged } from './staging';
import { describeTables } from './tables';

// A preview is kept by page and revision, so a page that goes back in time takes an unused one.
const MOVE_REVISIONS_ON = `
    UPDATE staged.pages AS restored SET revision = max(restored.revision, present.revision) + 1
    FROM main.pages AS present WHERE present.id = restored.id`;

/** Swaps the staged rows in for the library's, all or none. The device's own settings stay. */
export function replaceWithStaged(): Promise<void> {
    return writeWithStaged(async (sql) => {
        const names = (await describeTables(sql)).map((table) => table.name);
        await sql.run(MOVE_REVISIONS_ON);
        // SQLite gives up on a cascade a thousand levels deep.
        await sql.run('UPDATE main.sections SET parent_section_id = NULL');
        // Newest table first, which leaves the cascades little to do.
        for (const name of [...names].reverse()) {
            await sql.run(`DELETE FROM main.${name} WHERE ${travels(name)}`);
        }
        for (const name of names) {
            await sql.run(`INSERT INTO main.${name} SELECT * FROM staged.${name} ORDER BY rowid`);
        }
    });
}
