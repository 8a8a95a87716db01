import type { CDPSession, Locator, Page } from '@playwright/test';
import type { PointerSample } from '../../src/page/input/pointer';
import type { Point } from '../../src/page/model/geometry';
import { FINGER, Hand, PEN, type Actor } from '../../test/stylus/hand';

export * from '../../test/stylus/hand';

/** Gestures are stamped this far apart, so that none is taken for the palm of the next. */
const PAUSE_MS = 2000;
const EDITOR = 'page-canvas';
const MOUSE_EVENTS = { down: 'mousePressed', up: 'mouseReleased' } as Record<string, string>;
const TOUCH_EVENTS = {
    down: 'touchStart',
    move: 'touchMove',
    up: 'touchEnd',
    cancel: 'touchCancel',
} as Record<string, string>;

/** Real pen and touch input. Places are in pixels from the surface's top left corner. */
export class Glass {
    private readonly touches = new Map<number, Point & { id: number }>();
    private clock = 0;

    private constructor(
        private readonly page: Page,
        private readonly testId: string,
        private readonly cdp: CDPSession,
    ) {}

    static async of(page: Page, testId = EDITOR): Promise<Glass> {
        return new Glass(page, testId, await page.context().newCDPSession(page));
    }

    private get surface(): Locator {
        return this.page.getByTestId(this.testId);
    }

    /** The editor shows a moment before it has been measured, and ignores input until then. */
    async whenReady(): Promise<void> {
        await (await this.surface.elementHandle())!.waitForElementState('stable');
        if (this.testId === EDITOR)
            await this.page.waitForFunction(() => window.bench.takesInput());
    }

    draw(path: readonly Point[], actor: Actor = PEN): Promise<void> {
        return this.play(new Hand().draw(actor, path));
    }

    tap(at: Point, actor: Actor = FINGER): Promise<void> {
        return this.draw([at], actor);
    }

    /** Events carry the trace's own times, so a busy machine doesn't change what they mean. */
    async play({ samples }: { samples: readonly PointerSample[] }): Promise<void> {
        await this.whenReady();
        const corner = (await this.surface.boundingBox())!;
        const start = Math.max(Date.now(), this.clock + PAUSE_MS) - samples[0]!.time;
        let inFlight: Promise<unknown>[] = [];

        for (const [i, sample] of samples.entries()) {
            this.clock = start + sample.time;
            const { x, y } = sample;
            inFlight.push(
                this.send({ ...sample, x: corner.x + x, y: corner.y + y, time: this.clock }),
            );
            // A run of moves goes out at once, and the browser batches it as it does a fast pen's.
            const next = samples[i + 1];
            if (sample.phase === 'move' && next?.phase === 'move' && next.id === sample.id)
                continue;
            await Promise.all(inFlight);
            inFlight = [];
        }
    }

    /**
     * Gives each stroke to the page in one task and one batch, as from a very fast pen, so that no
     * stall can pass for holding still. With `staysDown`, the next stroke ends the last.
     */
    async dash(
        paths: readonly (readonly (Point & { pressure?: number })[])[],
        { sideButton = false, staysDown = false } = {},
    ): Promise<void> {
        await this.surface.evaluate(
            async (surface, { paths, buttons, staysDown }) => {
                while (!window.bench.takesInput()) await new Promise(requestAnimationFrame);
                const corner = surface.getBoundingClientRect();
                const event = (type, { x, y, pressure = 0.5 }, coalescedEvents = []) =>
                    new PointerEvent(type, {
                        pointerType: 'pen',
                        pointerId: 2,
                        buttons: type === 'pointerup' ? 0 : buttons,
                        clientX: corner.x + x,
                        clientY: corner.y + y,
                        pressure,
                        coalescedEvents,
                    });
                for (const [i, path] of paths.entries()) {
                    const batch = path.slice(1).map((at) => event('pointermove', at));
                    surface.dispatchEvent(event('pointerdown', path[0]));
                    surface.dispatchEvent(event('pointermove', path.at(-1), batch));
                    if (!staysDown) surface.dispatchEvent(event('pointerup', path.at(-1)));
                    if (i % 20 === 19) await new Promise(requestAnimationFrame);
                }
            },
            { paths, buttons: sideButton ? 2 : 1, staysDown },
        );
    }

    private send(sample: PointerSample): Promise<unknown> {
        if (sample.kind === 'touch') return this.sendTouch(sample);
        const beyondCdp = sample.eraserEnd || sample.phase === 'cancel' || sample.phase === 'leave';
        return beyondCdp ? this.synthesise(sample) : this.sendTip(sample);
    }

    private sendTip({ kind, phase, x, y, pressure, time, sideButton }: PointerSample) {
        const onGlass = phase === 'down' || phase === 'move';
        const inAir = phase === 'hover' && !sideButton;
        return this.cdp.send('Input.dispatchMouseEvent', {
            type: (MOUSE_EVENTS[phase] ?? 'mouseMoved') as 'mouseMoved',
            pointerType: kind as 'pen' | 'mouse',
            button: inAir ? 'none' : sideButton ? 'right' : 'left',
            buttons: sideButton && phase !== 'up' ? 2 : Number(onGlass),
            clickCount: phase in MOUSE_EVENTS ? 1 : 0,
            force: pressure,
            timestamp: time / 1000,
            x,
            y,
        });
    }

    private sendTouch({ id, phase, x, y, time }: PointerSample) {
        this.touches.set(id, { id, x, y });
        if (phase === 'cancel') this.touches.clear();
        const touchPoints = phase === 'up' ? [{ id, x, y }] : [...this.touches.values()];
        if (phase === 'up') this.touches.delete(id);
        return this.cdp.send('Input.dispatchTouchEvent', {
            type: TOUCH_EVENTS[phase] as 'touchMove',
            touchPoints,
            timestamp: time / 1000,
        });
    }

    private synthesise(sample: PointerSample) {
        return this.surface.evaluate((surface, { phase, x, y, pressure, time, eraserEnd }) => {
            const event = new PointerEvent(`pointer${phase === 'hover' ? 'move' : phase}`, {
                pointerType: 'pen',
                pointerId: 2,
                buttons: eraserEnd && pressure > 0 ? 32 : 0,
                clientX: x,
                clientY: y,
                pressure,
            });
            Object.defineProperty(event, 'timeStamp', { value: time - performance.timeOrigin });
            surface.dispatchEvent(event);
        }, sample);
    }
}
