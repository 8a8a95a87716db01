import type { SkImage } from '@shopify/react-native-skia';
import type { Lease } from './pictures';

const MB = 1024 * 1024;

/** The byte budgets of all image caches, which hold at most 192 MB together. */
export const CACHE_BUDGETS = { tiles: 104 * MB, print: 48 * MB, photos: 40 * MB } as const;

/** The longest side of any bitmap, which every GPU can take. */
export const BITMAP_CAP = 4096;

export function bytesOf(image: SkImage): number {
    return image.width() * image.height() * 4;
}

interface Entry {
    readonly image: SkImage;
    readonly bytes: number;
    leases: number;
}

/** Keeps the most recently used images within a byte budget, and disposes of the rest. */
export class ImageCache {
    /** Least recently used first. */
    private readonly entries = new Map<string, Entry>();
    private heldBytes = 0;

    constructor(private readonly budget: number) {}

    get bytes(): number {
        return this.heldBytes;
    }

    lease(key: string): Lease<SkImage> | undefined {
        const entry = this.entries.get(key);
        if (!entry) return undefined;
        this.entries.delete(key);
        this.entries.set(key, entry);
        entry.leases++;
        return {
            value: entry.image,
            release: () => {
                entry.leases--;
                this.trim();
            },
        };
    }

    /** Takes over `image`. If the key is already held, that image is the one kept. */
    add(key: string, image: SkImage): Lease<SkImage> {
        if (this.entries.has(key)) {
            image.dispose();
        } else {
            const bytes = bytesOf(image);
            this.entries.set(key, { image, bytes, leases: 0 });
            this.heldBytes += bytes;
        }
        const lease = this.lease(key)!;
        this.trim();
        return lease;
    }

    private trim(): void {
        for (const [key, entry] of this.entries) {
            if (this.heldBytes <= this.budget) return;
            if (entry.leases > 0) continue;
            this.entries.delete(key);
            this.heldBytes -= entry.bytes;
            entry.image.dispose();
        }
    }
}
