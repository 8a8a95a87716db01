import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export async function askForPhotoAccess(): Promise<boolean> {
    return (await requestMediaLibraryPermissionsAsync()).granted;
}
