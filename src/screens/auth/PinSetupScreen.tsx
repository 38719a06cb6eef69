import type { ReactElement } from 'react';

import { NewPinPrompt } from '../../components/forms/NewPinPrompt';
import { useSignOut } from '../../hooks/useSignOut';
import { useSubmitPinMutation } from '../../services/api/api.generated';

export function PinSetupScreen(): ReactElement {
  const [submitPin] = useSubmitPinMutation();
  const signOut = useSignOut();
  return (
    <NewPinPrompt
      title="Create your PIN"
      onSave={(pin) => submitPin({ pin })}
      actions={[{ label: 'Sign out', onPress: signOut }]}
    />
  );
}
