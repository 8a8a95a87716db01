import { openLibrary } from '@/services/database/connection';
import { loadSettings } from '@/services/database/settings';
import { disk } from './standIns/expo-sqlite';

export { disk };

/** Opens an empty library, as on first launch. */
export async function freshLibrary() {
    disk.files.clear();
    disk.onStatement = () => {};
    await openLibrary();
    await loadSettings();
}
