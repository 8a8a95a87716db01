import { takingTurns } from '@/page/model/turns';

// Both ends of a web worker that answers requests one at a time, in order.

/** The buffer in `bytes` is moved to the other side, not copied. */
interface Message {
    readonly bytes?: Uint8Array<ArrayBuffer>;
}

type Answer<Reply> = { reply: Reply } | { failure: string };

const moved = ({ bytes }: Message): StructuredSerializeOptions => ({
    transfer: bytes ? [bytes.buffer] : [],
});

/** The worker starts now, while its script can be fetched, and again after a crash. */
export function callsTo<Request extends Message, Reply>(
    start: () => Worker,
): (request: Request) => Promise<Reply> {
    const waiting: ((answer: Answer<Reply>) => void)[] = [];
    let worker: Worker | undefined = listenTo(start());

    function listenTo(started: Worker): Worker {
        started.onmessage = ({ data }: MessageEvent<Answer<Reply>>) => waiting.shift()?.(data);
        started.onerror = () => {
            started.terminate();
            worker = undefined;
            for (const settle of waiting.splice(0)) settle({ failure: 'The worker stopped' });
        };
        return started;
    }

    return (request) =>
        new Promise((resolve, reject) => {
            (worker ??= listenTo(start())).postMessage(request, moved(request));
            waiting.push((answer) =>
                'reply' in answer ? resolve(answer.reply) : reject(new Error(answer.failure)),
            );
        });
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
