import type { ReactNode } from 'react';

import { showSuccessMessage } from '../../components/modals/flashMessages';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';
import { PinChangeSteps } from './PinChangeSteps';

export function ChangePinScreen({ navigation }: ProfileScreenProps<'ChangePin'>): ReactNode {
  const isLocked = useIsLocked();

  function finishChange(): void {
    showSuccessMessage('Your PIN has been changed');
    navigation.popTo('Profile');
  }

  // The steps unmount while the app is locked, which discards the typed PINs.
  return !isLocked && <PinChangeSteps onChanged={finishChange} onCancel={navigation.goBack} />;
}
