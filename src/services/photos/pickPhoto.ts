import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickDocument } from '../files';
import { askForPhotoAccess } from './photoAccess';

export interface PickedPhoto {
    readonly uri: string;
    readonly name: string;
}

export class NotAPictureError extends Error {}

/** Opens the photo library. Null when the user backs out. */
export async function pickPhoto(): Promise<PickedPhoto | 'denied' | null> {
    if (!(await askForPhotoAccess())) return 'denied';
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch((cause) => {
        throw new NotAPictureError('The picker could not read the file', { cause });
    });
    const [asset] = assets ?? [];
    return asset ? { uri: asset.uri, name: asset.fileName ?? asset.uri } : null;
}

/** Opens the file picker, which needs no permission. */
export function pickPhotoFile(): Promise<PickedPhoto | null> {
    return pickDocument('image/*');
}
