export function onBackKey(listener: () => void): () => void {
    const onKey = (event: KeyboardEvent): void => {
        if (event.key === 'Escape') listener();
    };
    // In the capture phase, since text fields stop their keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
}
