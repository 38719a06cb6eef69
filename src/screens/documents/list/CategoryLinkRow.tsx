import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Touchable } from '../../../components/common/Touchable';
import { SPACING } from '../../../constants/layout';
import { joinLabels } from '../../../utils/text';
import { DOCUMENT_CATEGORIES } from '../documentCategories';
import type { CategoryLink } from './groupDocuments';

export function CategoryLinkRow({
  link,
  onPress,
}: {
  link: CategoryLink;
  onPress: () => void;
}): ReactElement {
  const label = `See all ${link.documentCount}`;
  const unreadLabel = link.hiddenUnreadCount > 0 ? `${link.hiddenUnreadCount} more unread` : null;

  return (
    <Touchable
      aria-label={joinLabels(label, DOCUMENT_CATEGORIES[link.category].label, unreadLabel)}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="label" weight="semibold" color="primary">
        {label}
      </AppText>
      {unreadLabel !== null && <Badge label={unreadLabel} tone="primary" hasDot />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
