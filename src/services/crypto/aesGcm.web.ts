import type { Bytes } from '@/services/files';
import type { AesGcm, GcmParams } from './types';

async function run(action: keyof AesGcm, params: GcmParams, input: Bytes): Promise<Bytes> {
    const algorithm = { name: 'AES-GCM', iv: params.nonce, additionalData: params.context };
    const key = await crypto.subtle.importKey('raw', params.key, algorithm.name, false, [action]);
    return new Uint8Array(await crypto.subtle[action](algorithm, key, input));
}

export const aesGcm: AesGcm = {
    encrypt: (params, plain) => run('encrypt', params, plain),
    decrypt: (params, sealed) => run('decrypt', params, sealed),
};
