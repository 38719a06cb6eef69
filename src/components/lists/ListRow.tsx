import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const MIN_TEXT_WIDTH = 96;
// Reserves enough width for a title to fit on about three lines.
const TITLE_WIDTH_PER_CHARACTER = 3;

interface ListRowProps {
  title: string;
  subtitle?: string;
  isTitleBold?: boolean;
  /** A badge that follows the title. */
  badge?: ReactNode;
  /** An icon disc, avatar or date tile. */
  leading?: ReactNode;
  /** Figures or badges, stacked at the end. They move below the title when width is short. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  isTitleBold = false,
  badge,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const minTextWidth = Math.max(MIN_TEXT_WIDTH, title.length * TITLE_WIDTH_PER_CHARACTER);

  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.columns}>
        <View style={[styles.texts, { flexBasis: isLargeText ? '100%' : minTextWidth }]}>
          <View style={styles.titleLine}>
            <AppText weight={isTitleBold ? 'semibold' : 'medium'} style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {subtitle !== undefined && (
            <AppText variant="footnote" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="inputBorder" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  title: { flexShrink: 1 },
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: SPACING.xxs },
});
