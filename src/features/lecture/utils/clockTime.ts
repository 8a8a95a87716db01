const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A place in a recording: `0:20`, `52:07` or `1:05:00`. */
export function clockTime(ms: number): string {
    const seconds = Math.floor(ms / 1000);
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);
    const start = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
    return `${start}:${twoDigits(seconds % 60)}`;
}
