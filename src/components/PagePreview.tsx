// PENDING
export const PagePreview = (_: { pageId: string; width: number; height: number }): null => null;
