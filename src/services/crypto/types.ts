import type { Bytes } from '@/services/files';

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface GcmParams {
    readonly key: Bytes;
    readonly nonce: Bytes;
    /** Authenticated along with the message, but not part of the result. */
    readonly context: Bytes;
}

/** AES-256-GCM on one message. A sealed message is its ciphertext, then its tag. */
export interface AesGcm {
    encrypt(params: GcmParams, plain: Bytes): Promise<Bytes>;
    /** Rejects when the tag doesn't match. */
    decrypt(params: GcmParams, sealed: Bytes): Promise<Bytes>;
}
