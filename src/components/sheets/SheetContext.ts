import { createContext, useContext, useEffect } from 'react';

/** Inside a sheet, the function that records whether it has unsaved input. Null outside sheets. */
export const SheetContext = createContext<((isDirty: boolean) => void) | null>(null);

/** While `isDirty` is true, the enclosing sheet asks before the user dismisses it. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const setIsDirty = useContext(SheetContext);
  useEffect(() => setIsDirty?.(isDirty), [isDirty, setIsDirty]);
}
