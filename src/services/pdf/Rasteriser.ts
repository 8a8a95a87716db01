import { Cancelled, isFault, PdfError } from './PdfError';
import type { Job, JobKind, Jobs, Link, Reply, Request } from './protocol';
import { inMessages, readPieces, sendFont, type Sources } from './supplies';
import { watched } from './watchdog';

const URGENCIES = ['now', 'soon', 'idle'] as const;

type Answer = Exclude<Reply, { type: 'crashed' }>;

export interface JobOptions {
    readonly urgency: (typeof URGENCIES)[number];
    readonly signal?: AbortSignal;
    /** Hears how many of the file's bytes the job has taken so far. */
    onSent?(bytes: number): void;
}

/** Runs jobs on the engine one at a time, starting it when needed and again when it fails. */
export class Rasteriser {
    private link: Link | null = null;
    private busy = false;
    private readonly waiting: { rank: number; start(): void }[] = [];
    /** The pages that hung or crashed the engine, which don't get to do so again. */
    private readonly fatalPages = new Map<string, PdfError>();

    constructor(
        private readonly startLink: () => Link,
        private readonly sources: Sources,
    ) {}

    async run<Kind extends JobKind>(
        path: string,
        job: Job<Kind> & { kind: Kind },
        options: JobOptions,
    ): Promise<Jobs[Kind]['output']> {
        await new Promise<void>((start) => {
            this.waiting.push({ rank: URGENCIES.indexOf(options.urgency), start });
            this.startNext();
        });
        try {
            return (await this.runGuarded(path, job as Job, options)) as Jobs[Kind]['output'];
        } finally {
            this.busy = false;
            this.startNext();
        }
    }

    private startNext(): void {
        if (this.busy || this.waiting.length === 0) return;
        const rank = Math.min(...this.waiting.map((turn) => turn.rank));
        const next = this.waiting.findIndex((turn) => turn.rank === rank);
        this.busy = true;
        this.waiting.splice(next, 1)[0]!.start();
    }

    private async runGuarded(path: string, job: Job, options: JobOptions): Promise<unknown> {
        const page = 'pageNumber' in job ? `${path}#${job.pageNumber}` : null;
        if (page && this.fatalPages.has(page)) throw this.fatalPages.get(page);
        try {
            return await this.converse(path, job, options).catch((error: unknown) => {
                // The system may have ended the engine to free memory, through no fault of the job.
                if (!isFault(error, 'crashed', 'engine')) throw error;
                return this.converse(path, job, options);
            });
        } catch (error) {
            if (page && isFault(error, 'crashed', 'hung')) this.fatalPages.set(page, error);
            throw error;
        }
    }

    private async converse(
        path: string,
        job: Job,
        { signal, onSent }: JobOptions,
    ): Promise<unknown> {
        if (signal?.aborted) throw new Cancelled();
        const file = await this.sources.open(path);
        if (!file) throw new PdfError('missing');
        const link = await this.runningLink();
        const send = (request: Request): Promise<Answer> => this.send(link, request, signal);
        let sent = 0;
        while (!signal?.aborted) {
            const reply = await send({ type: 'job', path, size: file.size, job });
            if (reply.type === 'done') return reply.output;
            if (reply.type === 'refused') throw new PdfError(reply.refusal);
            for (const message of inMessages(reply.ranges)) {
                if (signal?.aborted) throw new Cancelled();
                const pieces = await readPieces(file, message);
                await send({ type: 'pieces', path, pieces });
                sent += message.reduce((sum, { length }) => sum + length, 0);
                onSent?.(sent);
            }
            for (const font of reply.fonts)
                await sendFont(font, await this.sources.font(font), send);
        }
        throw new Cancelled();
    }

    private async runningLink(): Promise<Link> {
        if (this.link) return this.link;
        const link = (this.link = this.startLink());
        // Greeted apart from any job, so that no page is blamed for an engine that won't start.
        await this.send(link, { type: 'greeting' }).catch(() => {
            throw new PdfError('engine');
        });
        return link;
    }

    private async send(link: Link, request: Request, signal?: AbortSignal): Promise<Answer> {
        const reply = await watched(link.send(request), signal);
        if (reply.type !== 'crashed' && reply.type !== 'hung' && reply.type !== 'abandoned')
            return reply;
        link.stop();
        this.link = null;
        throw reply.type === 'abandoned' ? new Cancelled() : new PdfError(reply.type);
    }
}
