import { useAppDispatch, useAppSelector } from '../store/hooks';
import { amountVisibilityToggled, appearanceChanged, type Preferences } from '../store/preferencesSlice';
import type { Appearance } from '../types/appearance';

interface PreferenceControls extends Preferences {
  setAppearance: (appearance: Appearance) => void;
  toggleAmountVisibility: () => void;
}

export function usePreferences(): PreferenceControls {
  const dispatch = useAppDispatch();
  const { appearance, areAmountsHidden } = useAppSelector((state) => state.preferences);
  return {
    appearance,
    areAmountsHidden,
    setAppearance: (nextAppearance) => dispatch(appearanceChanged(nextAppearance)),
    toggleAmountVisibility: () => dispatch(amountVisibilityToggled()),
  };
}
