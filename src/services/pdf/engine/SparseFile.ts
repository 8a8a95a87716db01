import type { ByteRange, Piece } from '../protocol';

const KB = 1024;
const MB = 1024 * KB;
// Small, because listing a scan's pages takes a few hundred bytes from beside every image.
const BLOCK = 512;
const FETCHED_WHOLE = 4 * MB;
const NEVER_SKIMMED = MB;
/** Shared between all that one attempt missed. */
const READ_AHEAD = 64 * KB;
const BUDGET = 24 * MB;
/** How much PDFium reads at a time while it parses. */
const PARSER_WINDOW = 512;

const startsNumber = (bytes: Uint8Array): boolean =>
    /^\s*\d+\s+\d+\s+obj\s*[\d.]/.test(String.fromCharCode(...bytes.subarray(0, 32)));

const blockOf = (position: number): number => Math.floor(position / BLOCK);

/**
 * The parts of a file that the app has sent so far. PDFium reads synchronously and the app can
 * only answer later, so a read of anything else is noted as a miss, and the work is done again.
 */
export class SparseFile {
    private readonly blocks = new Map<number, Uint8Array>();
    private readonly used = new Set<number>();
    private skimming = false;
    misses: ByteRange[] = [];

    constructor(readonly size: number) {}

    /** Pieces start at whole blocks, as `wanted` asks for them. */
    add({ start, bytes }: Piece): void {
        for (let at = 0; at < bytes.length; at += BLOCK) {
            const block = blockOf(start + at);
            this.blocks.set(block, bytes.slice(at, at + BLOCK));
            this.used.add(block);
        }
    }

    /** Fills `target` from `start`. False tells PDFium that the read failed. */
    read(start: number, target: Uint8Array): boolean {
        const end = start + target.length;
        const held = this.copy(start, target);
        // PDFium aborts if it is refused the data of a short stream that it has already seen whole.
        if (this.skimming) return held && (target.length < PARSER_WINDOW || startsNumber(target));
        if (held) return true;
        this.misses.push({ start, length: target.length });
        // Once PDFium has seen both ends of a stream, it aborts if the middle can't be read.
        return this.holdsByteBeside(start) && this.holdsByteBeside(end);
    }

    /**
     * Does `work` while PDFium is refused every further object but a plain number, and no miss is
     * noted. What it has parsed by then can't be trusted afterwards. A small file is not held back.
     */
    skim<T>(work: () => T): T {
        this.skimming = this.size > NEVER_SKIMMED;
        try {
            return work();
        } finally {
            this.skimming = false;
        }
    }

    /** Whether a missed range is the data of an image, going by the dictionary before it. */
    isImageData({ start }: ByteRange): boolean {
        const before = new Uint8Array(Math.min(start, BLOCK));
        this.copy(start - before.length, before);
        const dictionary = String.fromCharCode(...before)
            .split('obj')
            .pop()!;
        return /\/Subtype\s*\/Image[^]*stream\s*$/.test(dictionary);
    }

    /** What to ask the app for, so that the misses and what probably follows them are held. */
    wanted(misses: readonly ByteRange[]): ByteRange[] {
        if (this.size <= FETCHED_WHOLE) return [{ start: 0, length: this.size }];
        const ahead = Math.floor(READ_AHEAD / misses.length);
        const absent = new Set<number>();
        for (const { start, length } of misses) {
            const last = blockOf(Math.min(start + length + ahead, this.size) - 1);
            for (let block = blockOf(start); block <= last; block++) {
                if (!this.blocks.has(block)) absent.add(block);
            }
        }

        const ranges: { start: number; length: number }[] = [];
        for (const block of [...absent].sort((a, b) => a - b)) {
            const start = block * BLOCK;
            const length = Math.min(BLOCK, this.size - start);
            const previous = ranges.at(-1);
            if (previous && previous.start + previous.length === start) previous.length += length;
            else ranges.push({ start, length });
        }
        return ranges;
    }

    /** The miss, longer by as much as is held before it, so that a long scan takes few tries. */
    doubled({ start, length }: ByteRange): ByteRange {
        let first = blockOf(start);
        while (this.blocks.has(first - 1)) first--;
        return { start, length: length + start - first * BLOCK };
    }

    /** When over budget, forgets what has not been read since the last time that it was. */
    trim(): void {
        if (this.used.size * BLOCK <= BUDGET) return;
        for (const block of this.blocks.keys()) {
            if (!this.used.has(block)) this.blocks.delete(block);
        }
        this.used.clear();
    }

    private holdsByteBeside(position: number): boolean {
        return this.blocks.has(blockOf(position - 1)) || this.blocks.has(blockOf(position));
    }

    /** Copies what is held, and zeros for the rest. True if it was all held. */
    private copy(start: number, target: Uint8Array): boolean {
        let whole = true;
        for (let at = 0; at < target.length;) {
            const block = blockOf(start + at);
            const offset = start + at - block * BLOCK;
            const length = Math.min(BLOCK - offset, target.length - at);
            const held = this.blocks.get(block);
            if (held) {
                target.set(held.subarray(offset, offset + length), at);
                this.used.add(block);
            } else {
                target.fill(0, at, at + length);
                whole = false;
            }
            at += length;
        }
        return whole;
    }
}
