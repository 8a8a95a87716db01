import { requestNotificationPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

const ANDROID_13 = 33;

/** During a call Android gives the recorder silence, and expo-audio has no event for that. */
export const RECORDER_REPORTS_TROUBLE = false;

/** Android records in the background only under a notification, which needs leave from 13 on. */
export async function allowBackgroundRecording(): Promise<boolean> {
    // eslint-disable-next-line no-restricted-properties -- earlier versions refuse the unknown permission
    if (Number(Platform.Version) < ANDROID_13) return true;
    return (await requestNotificationPermissionsAsync()).granted;
}
