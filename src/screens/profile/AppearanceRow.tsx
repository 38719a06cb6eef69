import { useState, type ReactElement } from 'react';

import { OptionSheet } from '../../components/modals/OptionSheet';
import { usePreferences } from '../../hooks/usePreferences';
import type { Appearance } from '../../types/appearance';
import type { Option } from '../../types/option';
import { SettingRow } from './SettingRow';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone’s setting' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactElement {
  const { appearance, setAppearance } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingRow
        icon="moon-outline"
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
