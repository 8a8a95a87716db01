// PENDING
export const HomeTab = (): null => null;
