import type { Asset } from 'expo-asset';

export async function readAsset({ uri }: Asset): Promise<Uint8Array> {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} is missing from the app`);
    return new Uint8Array(await response.arrayBuffer());
}
