import type { GrDirectContext, Surface } from 'canvaskit-wasm';
import { boundsOfSize, intersection } from '@/page/model/geometry';
import { wrapCanvas } from '@/page/paint/skia.web';
import type { Present } from '@/page/stage/messages';
import { rehearse } from '@/page/stage/rehearse';

const TEXTURE_BYTES = 128 * 1024 * 1024;

/** A WebGL canvas that keeps its pixels, so that a frame draws only what changed. */
export class WebScreen {
    private readonly element = document.createElement('canvas');
    private gpu: { handle: number; context: GrDirectContext } | null = null;
    private surface: Surface | null = null;
    private lastFrame: Parameters<Present> | null = null;

    constructor() {
        const { element } = this;
        element.style = 'position: absolute; width: 100%; height: 100%; pointer-events: none';
        element.addEventListener('webglcontextlost', (event) => event.preventDefault());
        element.addEventListener('webglcontextrestored', () => {
            this.release();
            if (this.lastFrame) this.present(...this.lastFrame);
        });
    }

    readonly attach = (parent: HTMLElement | null): void => parent?.append(this.element);

    /** Holds no note's pixels or textures, and has what a first frame needs compiled. */
    standBy(): void {
        rehearse(this.present);
        this.lastFrame = null;
        for (const bytes of [0, TEXTURE_BYTES]) this.gpu?.context.setResourceCacheLimitBytes(bytes);
    }

    readonly present: Present = (screen, damage, paint) => {
        const { element } = this;
        this.lastFrame = [screen, damage, paint];
        const ratio = devicePixelRatio;
        const size = {
            width: Math.round(screen.width * ratio),
            height: Math.round(screen.height * ratio),
        };
        const isNew =
            !this.surface || element.width !== size.width || element.height !== size.height;
        if (isNew) this.open(Object.assign(element, size));
        const changed = {
            left: Math.floor(damage.left * ratio),
            top: Math.floor(damage.top * ratio),
            right: Math.ceil(damage.right * ratio),
            bottom: Math.ceil(damage.bottom * ratio),
        };
        const clip = isNew ? boundsOfSize(size) : intersection(changed, boundsOfSize(size));
        if (!clip || !this.surface) return;

        const { left, top, right, bottom } = clip;
        const canvas = this.surface.getCanvas();
        canvas.save();
        canvas.clipRect([left, top, right, bottom], CanvasKit.ClipOp.Intersect, false);
        canvas.scale(ratio, ratio);
        paint(wrapCanvas(canvas), {
            left: left / ratio,
            top: top / ratio,
            right: right / ratio,
            bottom: bottom / ratio,
        });
        canvas.restore();
        this.surface.flush();
    };

    private open(element: HTMLCanvasElement): void {
        this.surface?.delete();
        if (!this.gpu) {
            const handle = CanvasKit.GetWebGLContext(element, {
                antialias: 0,
                depth: 0,
                preserveDrawingBuffer: 1,
            });
            const context = CanvasKit.MakeWebGLContext(handle);
            context?.setResourceCacheLimitBytes(TEXTURE_BYTES);
            this.gpu = context && { handle, context };
        }
        this.surface =
            this.gpu &&
            CanvasKit.MakeOnScreenGLSurface(
                this.gpu.context,
                element.width,
                element.height,
                CanvasKit.ColorSpace.SRGB,
            );
    }

    private release(): void {
        this.surface?.delete();
        this.gpu?.context.releaseResourcesAndAbandonContext();
        this.gpu?.context.delete();
        if (this.gpu) CanvasKit.deleteContext(this.gpu.handle);
        this.surface = null;
        this.gpu = null;
    }
}
