import * as v from 'valibot';
import { create } from 'zustand';
import { read, write } from './connection';

/** A key that starts with this describes the device, and never travels in a backup. */
export const DEVICE_KEY_PREFIX = 'device.';

export interface Setting<T> {
    get(): T;
    /** Takes effect at once, and resolves when it is stored. */
    set(value: T): Promise<void>;
    readonly useValue: () => T;
}

/** Each stored setting's JSON, by key. */
const useStoredSettings = create<Readonly<Record<string, string>>>(() => ({}));

export async function loadSettings(): Promise<void> {
    const rows = await read((sql) =>
        sql.all<{ key: string; value: string }>('SELECT * FROM settings'),
    );
    useStoredSettings.setState(Object.fromEntries(rows.map((row) => [row.key, row.value])), true);
}

/** A value that is remembered between launches. One that fails `schema` reads as `initial`. */
export function defineSetting<T>(
    key: string,
    schema: v.GenericSchema<unknown, T>,
    initial: NoInfer<T>,
): Setting<T> {
    const stored = v.pipe(v.string(), v.parseJson(), schema);
    let last: { json?: string; value: T } = { value: initial };

    const valueIn = (settings: Readonly<Record<string, string>>): T => {
        const json = settings[key];
        if (json !== last.json) {
            const parsed = v.safeParse(stored, json);
            last = { json, value: parsed.success ? parsed.output : initial };
        }
        return last.value;
    };

    return {
        get: () => valueIn(useStoredSettings.getState()),
        useValue: () => useStoredSettings(valueIn),
        set: (value) => {
            const json = JSON.stringify(value);
            useStoredSettings.setState({ [key]: json });
            return write((sql) => sql.run('REPLACE INTO settings VALUES (?, ?)', [key, json]));
        },
    };
}
