import { button, expect, press, startWriting, test } from './support';

const PHONE = { width: 390, height: 844 };

/** The names of the controls that are cut off by the window, or too small for a thumb. */
const awkwardControls = (page) =>
    page
        .getByRole('button')
        .or(page.getByRole('switch'))
        .evaluateAll((controls) =>
            controls
                .filter((control) => {
                    const { left, right, width, height } = control.getBoundingClientRect();
                    return left < 0 || right > innerWidth || Math.min(width, height) < 44;
                })
                .map((control) => control.ariaLabel),
        );

test.use({ viewport: PHONE });

test('on a phone, every tool is in reach without scrolling', async ({ page }) => {
    await startWriting(page);
    for (const tool of ['Eraser', 'Highlighter', 'Pen']) {
        await press(page, tool);
        await expect.poll(() => awkwardControls(page)).toEqual([]);
    }

    await press(page, 'Medium');
    await press(page, 'Broad');
    await expect(button(page, 'Fine')).toHaveAttribute('aria-pressed', 'true');

    await press(page, 'More tools');
    await press(page, 'Shape');
    await expect(button(page, 'More tools')).toHaveAttribute('aria-pressed', 'true');
    await expect(button(page, 'Axes')).not.toBeInViewport();
    await press(page, 'More options');
    await expect(button(page, 'Axes')).toBeInViewport();

    await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
    await press(page, 'Pen');
    await expect.poll(() => awkwardControls(page)).toEqual([]);
    expect((await page.getByTestId('page-canvas').boundingBox()).y).toBeLessThan(110);
});
