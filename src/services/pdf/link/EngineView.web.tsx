/** The web's engine is a worker, which needs no view. */
export const EngineView = (): null => null;
