import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '@/utils/navigation';
import { confirmDiscard } from '../sheets/confirmAction';

/**
 * Asks before the user leaves a screen while `isDirty` is true.
 * After saving, call the returned `leaveScreen`, which navigates without asking.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(navigate = goBack) {
    isLeavingAllowed.current = true;
    navigate();
  };
}
