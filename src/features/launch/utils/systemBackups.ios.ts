import BlobUtil from 'react-native-blob-util';

/** iCloud would otherwise copy Documents, which holds the database and the media. */
export async function leaveSystemBackups(): Promise<void> {
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(BlobUtil.fs.dirs.DocumentDir));
}
