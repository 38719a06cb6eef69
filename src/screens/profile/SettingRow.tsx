import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { ListRow } from '../../components/lists/ListRow';
import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { joinDetails, joinLabels } from '../../utils/text';

const ICON_DISC_SIZE = 34;

interface SettingRowProps {
  icon: IconName;
  title: string;
  value?: string;
  /** Disables the row, and says why, while the app is offline. */
  needsConnection?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SettingRow({
  icon,
  title,
  value,
  needsConnection = false,
  isDisabled = false,
  onPress,
}: SettingRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lacksConnection = useIsOffline() && needsConnection;
  const offlineReason = lacksConnection && 'Needs a connection';
  const subtitle = joinDetails(isLargeText && value, offlineReason);

  return (
    <ListRow
      leading={
        <View style={styles.disc}>
          <IconDisc icon={icon} size={ICON_DISC_SIZE} />
        </View>
      }
      title={title}
      subtitle={subtitle || undefined}
      trailing={value !== undefined && !isLargeText && <AppText color="textMuted">{value}</AppText>}
      accessibilityLabel={joinLabels(title, value, offlineReason)}
      hasChevron
      isDisabled={isDisabled || lacksConnection}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // Shortens the row, so that Sign out is visible without scrolling on a standard phone.
  disc: { marginVertical: -SPACING.xxs },
});
