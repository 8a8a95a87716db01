import { runInThisContext } from 'node:vm';
import { read, write } from '@/services/database/connection';
import { freshLibrary } from '../database';
import { seedLibrary } from './seedLibrary';

export const rows = (query, params?) => read((sql) => sql.all(query, params));
export const change = (script) => write((sql) => sql.script(script));

/** A seeded library in which no time has been spent yet. */
export async function unstudiedLibrary(notes) {
    await freshLibrary();
    await change(`${seedLibrary(notes, 1)} DELETE FROM time_entries`);
}

// Jest gives tests a copy of process.env, and only the real one moves the clock.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

/** Puts the device in a time zone, or back in its own. */
export function travelTo(zone = homeZone) {
    if (zone) env.TZ = zone;
    else delete env.TZ;
}
