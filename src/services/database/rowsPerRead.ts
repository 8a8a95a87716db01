/** A read's rows become objects in one step, which with no JIT must stay shorter than a frame. */
export const ROWS_PER_READ = 500;
