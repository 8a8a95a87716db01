import { Buffer, createCipheriv, createDecipheriv } from 'react-native-quick-crypto';
import { joinBytes } from '@/services/files';
import { whenSliceHasRoom } from '@/page/paint/slices';
import { TAG_BYTES, type AesGcm } from './types';

const CIPHER = 'aes-256-gcm';

// The cipher and the file handles are synchronous, so nothing else would let progress be drawn.
export const aesGcm: AesGcm = {
    async encrypt({ key, nonce, context }, plain) {
        await whenSliceHasRoom();
        const cipher = createCipheriv(CIPHER, key, nonce);
        cipher.setAAD(Buffer.from(context));
        return joinBytes([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },

    async decrypt({ key, nonce, context }, sealed) {
        await whenSliceHasRoom();
        const decipher = createDecipheriv(CIPHER, key, nonce);
        decipher.setAAD(Buffer.from(context));
        decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)));
        return joinBytes([decipher.update(sealed.subarray(0, -TAG_BYTES)), decipher.final()]);
    },
};
