/** A phone has no page to leave. */
export const useUnloadGuard: (active: boolean) => void = () => undefined;
