import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, "downloading" only copies the file out of the app's package. */
export async function readAsset(asset: Asset): Promise<Uint8Array> {
    const { localUri } = await asset.downloadAsync();
    return new File(localUri!).bytes();
}
