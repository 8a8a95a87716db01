/** Android's picker needs no permission, and the app declares none for storage. */
export async function askForPhotoAccess(): Promise<boolean> {
    return true;
}
