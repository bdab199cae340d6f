import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';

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
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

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
    endSelection: () => setSelectedIds(null),
    setSelected,
  };
}
