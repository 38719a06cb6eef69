import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { formatCount } from '../../utils/text';

interface StaleMarkProps {
  staleValueCount: number;
  isIconOnly?: boolean;
}

/** Marks a total that includes values with a stale price or exchange rate. */
export function StaleMark({ staleValueCount, isIconOnly = false }: StaleMarkProps): ReactElement | null {
  if (staleValueCount === 0) return null;

  const text = formatCount(staleValueCount, 'stale value');
  return (
    <View accessible role="img" aria-label={`Includes ${text}`} style={styles.mark}>
      <Icon name="time-outline" size={isIconOnly ? 16 : 14} color="warning" />
      {!isIconOnly && (
        <AppText variant="caption" weight="medium" color="warning">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
