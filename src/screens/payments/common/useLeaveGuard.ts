import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** The actions with which the app ends a completed flow. No back button or gesture sends them. */
const COMPLETION_ACTION_TYPES = ['RESET', 'POP_TO'];

interface LeaveGuard {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Intercepts the back buttons and the swipe gesture while `isEnabled`. Returns props for a `ConfirmDialog`. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  if (!isEnabled && pendingAction) setPendingAction(null);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (COMPLETION_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function leaveScreen(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return { isOpen: pendingAction !== null, onConfirm: leaveScreen, onCancel: () => setPendingAction(null) };
}
