import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
    readonly name: string;
    /** Some of Android's document providers don't tell. */
    readonly size?: number;
    /** For `takeIn`. */
    readonly uri: string;
}

/** Opens the system's file picker. Null when the user leaves it. */
export async function pickDocument(mimeType: string): Promise<PickedDocument | null> {
    const { assets } = await getDocumentAsync({
        type: mimeType,
        // Android would copy on the main thread, and the web would read the file into memory.
        copyToCacheDirectory: false,
        base64: false,
    });
    return assets?.[0] ?? null;
}
