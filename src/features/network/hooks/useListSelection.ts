import { useCallback, useState } from 'react';
import { playSelectionHaptic } from '@/utils/haptics';
import { useHardwareBack } from '@/utils/useHardwareBack';

interface ListSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
}

/** Android Back ends the selection before it leaves the screen. */
export function useListSelection(): ListSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useHardwareBack(selectedIds === null ? undefined : endSelection);

  const setSelected = useCallback((ids: readonly string[], isSelected: boolean) => {
    playSelectionHaptic();
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    setSelected,
  };
}
