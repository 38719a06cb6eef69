import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDate } from '../../utils/dates';
import { AppText } from '../common/AppText';

/** The day and month of `date`, as the leading element of a row. */
export function DateTile({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText weight="semibold">{formatDate(date, 'day')}</AppText>
      <AppText variant="caption" color="textMuted" style={styles.month}>
        {formatDate(date, 'month')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 40,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
  },
  month: { marginTop: -SPACING.xxs },
}));
