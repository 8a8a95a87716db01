// The part of expo-sqlite's API that the app uses, over a real SQLite (sql.js).
import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** What a test can do to the database from outside the app. */
export const disk = {
    /** The sql.js databases by name. They outlive a connection, as files do. */
    files: new Map(),
    /** Sees every statement before it runs, and fails it by throwing. */
    onStatement: (_statement) => {},
};

export async function openDatabaseAsync(name) {
    const { Database } = await engine;
    if (!disk.files.has(name)) disk.files.set(name, new Database());
    const file = disk.files.get(name);

    const query = async (source, params = []) => {
        disk.onStatement(source);
        const statement = file.prepare(source, params);
        try {
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            return rows;
        } finally {
            statement.free();
        }
    };

    return {
        databasePath: `/${file.filename}`,
        getAllAsync: query,
        runAsync: query,
        execAsync: async (script) => {
            disk.onStatement(script);
            file.exec(script);
        },
        closeAsync: async () => {},
    };
}

export async function deleteDatabaseAsync(name) {
    if (!disk.files.has(name)) throw new Error(`No database ${name}`);
    disk.files.get(name).close();
    disk.files.delete(name);
}
