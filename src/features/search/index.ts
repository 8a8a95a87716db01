// PENDING
export const SearchTab = (): null => null;
export const TagsScreen = (): null => null;
export const openTagSheet = (_noteId: string): void => undefined;
