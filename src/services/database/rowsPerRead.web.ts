/** Enough that the database's worker goes on while the editor mounts. */
export const ROWS_PER_READ = 4000;
