export function usePlanEffects(): void {}
