// A PDF as an independent reader sees it.
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

const run = (command, ...args) => execFileSync(command, args, { maxBuffer: 2 ** 28 });

/** Throws unless qpdf finds the file's structure faultless. */
export function readPdf(file) {
    run('qpdf', '--check', file);
    const info = run('pdfinfo', '-f', '1', '-l', '9999', file).toString();
    const images = run('pdfimages', '-list', file).toString().trim().split('\n').slice(2);
    return {
        title: info.match(/^Title: +(.*)$/m)[1],
        sizes: [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map(([, w, h]) => [+w, +h]),
        images: images.map((line) => {
            const [, , , width, height, , , , encoding, , , , xDpi, yDpi] = line.trim().split(/ +/);
            return { pixels: [+width, +height], encoding, dpi: [+xDpi, +yDpi] };
        }),
        /** A page, counted from 1, at `scale` pixels a point. */
        picture(page, scale = 1) {
            const range = ['-f', String(page), '-l', String(page)];
            return PNG.sync.read(run('pdftoppm', '-png', '-r', String(72 * scale), ...range, file));
        },
    };
}

export function colourAt({ data, width }, x, y) {
    const at = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(at, at + 3)];
}

/** The largest difference in any channel. */
export function colourGap(a, b) {
    return Math.max(...a.map((value, channel) => Math.abs(value - b[channel])));
}
