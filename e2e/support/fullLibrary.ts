import { expect } from '@playwright/test';
import {
    backToTabs,
    becomePro,
    button,
    chooseFor,
    enter,
    giveName,
    newNote,
    newNotebook,
    newSection,
    press,
    openTab,
    stored,
} from './app';
import { addPhoto, makeJpeg, typedLine } from './compose';
import { recordUntil } from './lecture';
import { importPdf, numberedPdf } from './pdf';
import { Glass, line } from './pen';

/** From a fresh app: makes every kind of content as a student would, and ends on the tabs. */
export async function makeFullLibrary(page) {
    await page.context().grantPermissions(['microphone']);
    await becomePro(page);
    await press(page, 'Sepia');
    await newNotebook(page, 'Biology');
    await enter(page, 'Biology');
    await importPdf(page, { name: 'Slides.pdf', buffer: await numberedPdf(2) });
    await press(page, 'Back');
    for (const section of ['Term 1', 'Cells']) {
        await newSection(page, section);
        await enter(page, section);
    }

    await newNote(page);
    const glass = await Glass.of(page);
    await press(page, 'Record');
    await recordUntil(page, 1);
    await glass.draw(line({ x: 200, y: 200 }, { x: 500, y: 220 }));
    await press(page, 'Stop recording');
    await button(page, 'Play').waitFor();
    await press(page, 'Highlighter');
    await glass.draw(line({ x: 180, y: 210 }, { x: 520, y: 210 }));
    await press(page, 'Keyboard');
    await typedLine(page).fill('Mitosis');
    await press(page, 'Text box');
    await glass.tap({ x: 150, y: 300 });
    await page.getByRole('textbox', { name: 'Text in the box' }).fill('Remember');
    await press(page, 'Table');
    await glass.tap({ x: 150, y: 420 });
    await page.getByRole('textbox', { name: 'Row 1, column 1' }).fill('Prophase');
    await press(page, 'Shape');
    await press(page, 'Arrow');
    await glass.draw(line({ x: 700, y: 200 }, { x: 900, y: 200 }));
    await addPhoto(page, await makeJpeg(page, 120, 80));
    await button(page, 'Delete photo').waitFor();
    await press(page, 'Back');

    await chooseFor(page, 'Untitled', 'Add to favourites');
    await chooseFor(page, 'Untitled', 'Tags');
    await press(page, 'New tag');
    await giveName(page, 'exam');
    await press(page, 'Close');
    await backToTabs(page);
    await openTab(page, 'Home');
    // The PDF's words are indexed in the background, and nothing is written after that.
    await expect
        .poll(() => stored(page, 'SELECT 1 FROM pdf_texts'), { timeout: 60_000 })
        .toHaveLength(2);
}
