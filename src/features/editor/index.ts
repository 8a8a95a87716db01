// PENDING
export const EditorScreen = (): null => null;
