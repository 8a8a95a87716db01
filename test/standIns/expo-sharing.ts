import { fileURLToPath } from 'node:url';

/** What the share sheet was given, oldest first. */
export const shared = [];

export async function shareAsync(uri, { mimeType }) {
    shared.push({ path: fileURLToPath(uri), mimeType });
}
