/** A file or folder that the app owns. Only the functions below make one. */
export type StoredPath = string & { readonly brand: 'StoredPath' };

export const MEDIA_FOLDER = 'media' as StoredPath;
export const CACHE_FOLDER = 'cache' as StoredPath;
export const TEMP_FOLDER = 'temp' as StoredPath;

const ESCAPING_NAME = /^\.{0,2}$|[\\\0]/;

/** Throws for a path that would not stay below `folder`. */
export function childPath(folder: StoredPath, relativePath: string): StoredPath {
    if (relativePath.split('/').some((name) => ESCAPING_NAME.test(name))) {
        throw new Error(`"${relativePath}" leaves its folder`);
    }
    return `${folder}/${relativePath}` as StoredPath;
}

/** A file of the library, by the path that its row holds, such as `pdfs/<id>.pdf`. */
export function mediaPath(relativePath: string): StoredPath {
    return childPath(MEDIA_FOLDER, relativePath);
}

/** A file that can be made again. The system may remove it at any time. */
export function cachePath(relativePath: string): StoredPath {
    return childPath(CACHE_FOLDER, relativePath);
}

export function fileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}
