import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { IconDisc } from '../../../components/common/IconDisc';
import { ListRow } from '../../../components/lists/ListRow';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import type { ClientDocument } from '../../../services/api/api.generated';
import { joinDetails, joinLabels } from '../../../utils/text';
import { DOCUMENT_CATEGORIES } from '../documentCategories';
import { listDocumentDetails } from '../documentDetails';

const MIN_WIDTH_FOR_FILE_SIZE = 390;

interface DocumentRowProps {
  document: ClientDocument;
  /** Absent offline, where the row is plain text: a disabled row would be too faint to read. */
  onPress?: () => void;
}

export function DocumentRow({ document, onPress }: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const hasFileSize = useScaledWidth() >= MIN_WIDTH_FOR_FILE_SIZE;
  const { icon, tone } = DOCUMENT_CATEGORIES[document.category];
  const isUnread = document.readAt === null;

  return (
    <ListRow
      leading={!isNarrow && <IconDisc icon={icon} tone={tone} />}
      title={document.title}
      isTitleBold={isUnread}
      subtitle={joinDetails(...listDocumentDetails(document, { hasFileSize }))}
      badge={isUnread && isLargeText && <Badge label="Unread" tone="primary" />}
      trailing={isUnread && !isLargeText && <View style={styles.unreadMark} />}
      hasChevron={!isUnread && onPress !== undefined}
      accessibilityLabel={joinLabels(document.title, isUnread && 'unread', ...listDocumentDetails(document))}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadMark: {
    width: 10,
    height: 10,
    margin: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
