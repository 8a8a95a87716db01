// Pages go in as images, not backgrounds, which iOS leaves out of a print.
const STYLE = `
@page { margin: 0 }
html, body { margin: 0 }
img { display: block; width: 100%; aspect-ratio: 1 }
img + img { break-before: page }`;

/** One sheet for each JPEG, given in base64. None of the user's text goes into it. */
export function sheetsHtml(jpegs: readonly string[]): string {
    const images = jpegs.map((jpeg) => `<img src="data:image/jpeg;base64,${jpeg}">`);
    return `<!DOCTYPE html><html><head><style>${STYLE}</style></head><body>${images.join('')}</body></html>`;
}
