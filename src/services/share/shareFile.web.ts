import { fileName, type StoredPath } from '@/services/files';
import { blobAt } from '@/services/files/disk.web';

export async function shareFile(path: StoredPath, mimeType: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await blobAt(path)], { type: mimeType }));
    link.download = fileName(path);
    link.click();
}
