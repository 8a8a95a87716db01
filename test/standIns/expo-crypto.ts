import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const getRandomBytes = (count) => new Uint8Array(randomBytes(count));

export const digest = async (algorithm, data) =>
    new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
