// Draws the icons in assets/ from one picture: a pen line that stays on top of a highlight.
import { chromium } from '@playwright/test';
import { INTERFACE_COLOURS, COVER_COLOURS } from '../src/theme/colours';
import { findChromium } from './programs';

const { card, text } = INTERFACE_COLOURS.light;

const NOTEBOOK = `
    <rect x="22" y="14" width="56" height="72" rx="6" fill="${card}"/>
    <path d="M28 14h5v72h-5a6 6 0 0 1-6-6V20a6 6 0 0 1 6-6z" fill="${COVER_COLOURS.clay}"/>
    <rect x="37" y="39" width="37" height="14" rx="2" fill="#FFE14D" transform="rotate(-4 55 46)"/>
    <path d="M39 51c6-2 12-12 10-18-2-5-7 3-5 13 1 7 6 6 9 1 2-3 2-6 0-6s-2 9 3 9c4 0 6-4 7-8
             0 5 1 9 8 4M41 67h28M41 75h17"
          fill="none" stroke="${text}" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
    <rect x="22" y="14" width="56" height="72" rx="6" fill="none" stroke="${text}" stroke-width="1.5"/>`;

const ICONS = [
    { file: 'icon', size: 1024, margin: 0, ground: text },
    // Android crops an adaptive icon to its middle.
    { file: 'icon-foreground', size: 1024, margin: 26, ground: 'transparent' },
    { file: 'splash', size: 512, margin: 0, ground: 'transparent' },
    { file: 'favicon', size: 64, margin: -12, ground: 'transparent' },
];

async function main() {
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const { file, size, margin, ground } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
        await page.setContent(
            `<body style="margin: 0; background: ${ground}"><svg display="block" viewBox="${box}">${NOTEBOOK}</svg>`,
        );
        await page.screenshot({ path: `assets/${file}.png`, omitBackground: true });
    }
    await browser.close();
}

main();
