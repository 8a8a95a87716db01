import { Cancelled } from './PdfError';

interface Flight<T> {
    readonly result: Promise<T>;
    readonly controller: AbortController;
    waiters: number;
}

/** Lets callers who want the same thing wait for one run, which stops when all have given up. */
export class SharedWork<T> {
    private readonly flights = new Map<string, Flight<T>>();

    /** `finish` is called once every caller has had the result, to let go of what it holds. */
    constructor(private readonly finish: (result: T) => void) {}

    async join<Taken>(
        key: string,
        start: (signal: AbortSignal) => Promise<T>,
        take: (result: T) => Taken,
        signal?: AbortSignal,
    ): Promise<Taken> {
        if (signal?.aborted) throw new Cancelled();
        const flight = this.flights.get(key) ?? this.launch(key, start);
        flight.waiters++;
        let giveUp = (): void => undefined;
        const givenUp = new Promise<never>((_, reject) => (giveUp = () => reject(new Cancelled())));
        signal?.addEventListener('abort', giveUp);
        try {
            return take(await Promise.race([flight.result, givenUp]));
        } finally {
            signal?.removeEventListener('abort', giveUp);
            if (--flight.waiters === 0) {
                this.flights.delete(key);
                flight.controller.abort();
                flight.result.then(this.finish, () => undefined);
            }
        }
    }

    private launch(key: string, start: (signal: AbortSignal) => Promise<T>): Flight<T> {
        const controller = new AbortController();
        const flight = { result: start(controller.signal), controller, waiters: 0 };
        this.flights.set(key, flight);
        return flight;
    }
}
