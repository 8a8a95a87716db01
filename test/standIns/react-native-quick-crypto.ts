// quick-crypto follows Node's API, over the same OpenSSL.
export { Buffer } from 'node:buffer';
export { createCipheriv, createDecipheriv } from 'node:crypto';
