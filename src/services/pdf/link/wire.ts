import type { Reply, Request } from '../protocol';
import { fromByteArray, toByteArray } from './base64';

// A web view's bridge carries only text.

/**
 * The page's one call to the app: it hands in its reply, or null when it has just loaded, and
 * waits for the next request.
 */
export type Exchange = (reply: string | null) => Promise<string>;

export function toWire(message: Request | Reply): string {
    return JSON.stringify(message, (_, value: unknown) =>
        value instanceof Uint8Array ? { base64: fromByteArray(value) } : value,
    );
}

export function fromWire<Message extends Request | Reply>(text: string): Message {
    return JSON.parse(text, (_, value: { base64?: string } | null) =>
        value?.base64 === undefined ? value : toByteArray(value.base64),
    );
}

/** The page's side: answers the app for as long as the page lives. */
export async function serveExchange(
    exchange: Exchange,
    answer: (request: Request) => Promise<Reply>,
): Promise<never> {
    for (let reply: string | null = null; ;) {
        reply = toWire(await answer(fromWire(await exchange(reply))));
    }
}
