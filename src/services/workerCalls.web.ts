import { takingTurns } from '@/page/model/turns';

// Both ends of a web worker that answers requests one at a time, in order.

/** The buffer in `bytes` is moved to the other side, not copied. */
interface Message {
    readonly bytes?: Uint8Array<ArrayBuffer>;
}

type Answer<Reply> = { reply: Reply } | { failure: string };

export interface WorkerCalls<Request, Reply> {
    call(request: Request): Promise<Reply>;
    stop(): void;
}

const moved = ({ bytes }: Message): StructuredSerializeOptions => ({
    transfer: bytes ? [bytes.buffer] : [],
});

/** The worker starts with the first call, and again after it has crashed or been stopped. */
export function callsTo<Request extends Message, Reply>(
    start: () => Worker,
): WorkerCalls<Request, Reply> {
    const waiting: ((answer: Answer<Reply>) => void)[] = [];
    let worker: Worker | undefined;

    function stop(): void {
        worker?.terminate();
        worker = undefined;
        for (const settle of waiting.splice(0)) settle({ failure: 'The worker stopped' });
    }

    function call(request: Request): Promise<Reply> {
        return new Promise((resolve, reject) => {
            worker ??= Object.assign(start(), {
                onmessage: ({ data }: MessageEvent<Answer<Reply>>) => waiting.shift()?.(data),
                onerror: stop,
            });
            worker.postMessage(request, moved(request));
            waiting.push((answer) =>
                'reply' in answer ? resolve(answer.reply) : reject(new Error(answer.failure)),
            );
        });
    }

    return { call, stop };
}

/** For the worker's own entry. */
export function answerCalls<Request, Reply extends Message>(
    answer: (request: Request) => Promise<Reply>,
): void {
    const inTurn = takingTurns();
    self.onmessage = ({ data }: MessageEvent<Request>) =>
        inTurn(() => answer(data)).then(
            (reply) => self.postMessage({ reply }, moved(reply)),
            (error: unknown) => self.postMessage({ failure: String(error) }),
        );
}
