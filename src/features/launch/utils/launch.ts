import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import { recheckPro } from '@/features/pro';
import { openLibrary } from '@/services/database/connection';
import { discardStaged } from '@/services/database/dump';
import { sweepMedia } from '@/services/database/mediaSweep';
import { loadSettings } from '@/services/database/settings';
import { clearTempFolders } from '@/services/files';
import { saveOnLeaving } from '@/services/pages';
import { claimHost } from './host';
import { leaveSystemBackups } from './systemBackups';

async function openStorage(): Promise<void> {
    await claimHost();
    // Leftovers only take space, so failing to clear them doesn't stop the app.
    await clearTempFolders().catch(console.warn);
    await openLibrary();
    await loadSettings();
    await saveOnLeaving();
}

/** Does what the first screen needs, and starts what can finish behind it. */
export async function launch(): Promise<void> {
    const fonts = loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold });
    await Promise.all([fonts.catch(console.warn), openStorage()]);
    void recheckPro();
    void discardStaged();
    leaveSystemBackups().catch(console.warn);
    sweepMedia().catch(console.warn);
}
