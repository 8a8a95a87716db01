import { AppState } from 'react-native';
import { saveOpenNotes } from './openNotes';

/** Saves open notes as the app goes to the background. Call it once, at launch. */
export async function saveOnLeaving(): Promise<void> {
    AppState.addEventListener('change', () => {
        saveOpenNotes().catch(() => undefined);
    });
}
