import type { Link, Reply, Request } from '../protocol';
import { fromWire, toWire, type Exchange } from './wire';

/** The app's side of the bridge to an engine in a web view. */
export class BridgeLink implements Link {
    /** Hands a request to the page, while it is waiting for one. */
    private deliver: ((request: string) => void) | null = null;
    private call: { request: string; settle(reply: Reply): void } | null = null;
    private pageSeen = false;
    private lost = false;

    constructor(readonly stop: () => void) {}

    send(request: Request): Promise<Reply> {
        return new Promise((settle) => {
            if (this.lost) return settle({ type: 'crashed' });
            this.call = { request: toWire(request), settle };
            this.flush();
        });
    }

    readonly exchange: Exchange = (reply) => {
        if (reply !== null) this.settle(fromWire(reply));
        // The page has been reloaded, and has forgotten whatever it was sent.
        else if (this.pageSeen) this.lose();
        this.pageSeen = true;
        return new Promise((deliver) => {
            this.deliver = deliver;
            this.flush();
        });
    };

    /** For when the system has ended the web view's process. */
    readonly lose = (): void => {
        this.lost = true;
        this.settle({ type: 'crashed' });
    };

    private settle(reply: Reply): void {
        this.call?.settle(reply);
        this.call = null;
    }

    private flush(): void {
        if (!this.call || !this.deliver) return;
        this.deliver(this.call.request);
        this.deliver = null;
    }
}
