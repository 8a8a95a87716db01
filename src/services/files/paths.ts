/** A file or folder that the app owns. Only the functions below make one. */
export type StoredPath = string & { readonly brand: 'StoredPath' };

export const MEDIA_FOLDER = 'media' as StoredPath;
export const CACHE_FOLDER = 'cache' as StoredPath;
export const TEMP_FOLDER = 'temp' as StoredPath;

/** Whether a relative path stays below the folder that it is joined to. */
export function staysInside(relativePath: string): boolean {
    return relativePath.split('/').every((name) => !/^\.{0,2}$|[\\\0]/.test(name));
}

export function childPath(folder: StoredPath, relativePath: string): StoredPath {
    if (!staysInside(relativePath)) throw new Error(`"${relativePath}" leaves its folder`);
    return `${folder}/${relativePath}` as StoredPath;
}

/** A file of the library, by the path that its row holds, such as `pdfs/<id>.pdf`. */
export function mediaPath(relativePath: string): StoredPath {
    return childPath(MEDIA_FOLDER, relativePath);
}

/** A file that can be made again. The system or a restore may remove it at any time. */
export function cachePath(relativePath: string): StoredPath {
    return childPath(CACHE_FOLDER, relativePath);
}

export function fileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}
