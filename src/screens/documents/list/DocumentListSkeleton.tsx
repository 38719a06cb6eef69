import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

const CHIP_WIDTHS = [132, 100, 80];
const GROUP_ROW_COUNTS = [3, 2, 3];

export function DocumentListSkeleton(): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  return (
    <SkeletonGroup accessibilityLabel="Loading documents" style={styles.screen}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} style={styles.chip} />
        ))}
      </View>
      {GROUP_ROW_COUNTS.map((rowCount, groupIndex) => (
        <View key={groupIndex}>
          <Skeleton width={76} height={10} style={styles.label} />
          <RowGroup>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                {!isNarrow && <Skeleton width={40} height={40} />}
                <View style={styles.texts}>
                  <Skeleton width="62%" />
                  <Skeleton width="80%" height={10} />
                </View>
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  chip: { flexShrink: 1, backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  label: {
    marginLeft: SPACING.xs,
    marginTop: SPACING.lg + SPACING.xs,
    marginBottom: SPACING.md,
    backgroundColor: colors.border,
  },
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
}));
