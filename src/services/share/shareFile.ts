import { shareAsync } from 'expo-sharing';
import { fileUri, type StoredPath } from '@/services/files';

/**
 * Offers a file to other apps, under its own name. The receiver may still be reading when this
 * resolves, so leave the file in its `newTempFolder()`, which the next launch clears.
 */
export async function shareFile(path: StoredPath, mimeType: string): Promise<void> {
    await shareAsync(await fileUri(path), { mimeType });
}
