// expo-print over Chromium's own printing, which is also what Android's web view prints with.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { findChromium } from '../../scripts/programs';
import { storage } from './expo-file-system';

/** What a test can see of the printer, and do to it. */
export const printer = { calls: 0, longestHtml: 0, addsBlankPage: false };

export async function printToFileAsync({ html, width, height }) {
    printer.calls++;
    printer.longestHtml = Math.max(printer.longestHtml, html.length);
    const work = fs.mkdtempSync(path.join(storage.root, 'chromium-'));
    const source = path.join(work, 'sheets.html');
    const blankPage = printer.addsBlankPage ? '<p style="break-before: page">&nbsp;</p>' : '';
    const paper = `<style>@page { size: ${width}pt ${height}pt }</style>`;
    fs.writeFileSync(source, html + blankPage + paper);

    const printed = path.join(storage.root, 'Caches', 'Print', `${printer.calls}.pdf`);
    fs.mkdirSync(path.dirname(printed), { recursive: true });
    await promisify(execFile)(findChromium(), [
        '--headless',
        '--no-sandbox',
        '--disable-background-networking',
        '--no-pdf-header-footer',
        `--user-data-dir=${work}`,
        `--print-to-pdf=${printed}`,
        source,
    ]);
    return { uri: pathToFileURL(printed).href };
}
