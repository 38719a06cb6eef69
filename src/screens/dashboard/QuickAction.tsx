import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Touchable } from '../../components/common/Touchable';
import { useScaledWidth } from '../../hooks/useScaledWidth';

/** The narrowest window in which the longest word of a label fits a quarter of the row. */
const MIN_FOUR_COLUMN_WIDTH = 310;

interface QuickActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Disables the action, and tells a screen reader why. */
  disabledReason?: string;
}

export function QuickAction({ label, icon, onPress, disabledReason }: QuickActionProps): ReactElement {
  const scaledWidth = useScaledWidth();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={disabledReason}
      disabled={disabledReason !== undefined}
      onPress={onPress}
      style={[styles.action, scaledWidth < MIN_FOUR_COLUMN_WIDTH && styles.halfWidth]}
    >
      <IconDisc icon={icon} size={50} />
      <AppText variant="caption" weight="medium" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { width: '25%', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
  halfWidth: { width: '50%' },
});
