// PENDING
export const BackupScreen = (): null => null;
export const BackupRow = (): null => null;
