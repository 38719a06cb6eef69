import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../constants/layout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/text';

interface DocumentListHeaderProps {
  /** Null when no filter or search applies. */
  matchCount: number | null;
  isOffline: boolean;
  onClearFilters: () => void;
}

export function DocumentListHeader({
  matchCount,
  isOffline,
  onClearFilters,
}: DocumentListHeaderProps): ReactElement {
  const summary = matchCount === null ? null : formatCount(matchCount, 'document');
  useAnnouncement(summary);

  return (
    <>
      {isOffline && <Notice kind="info" message="Reconnect to open a document." style={styles.notice} />}
      {summary !== null && (
        <View style={styles.summary}>
          <AppText variant="section" weight="semibold">
            {summary}
          </AppText>
          <TextLink label="Clear filters" onPress={onClearFilters} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
