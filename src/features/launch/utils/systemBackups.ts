/** Android is told in the manifest, and a browser makes no backups. */
export async function leaveSystemBackups(): Promise<void> {}
