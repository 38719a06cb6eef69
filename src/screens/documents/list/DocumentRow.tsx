import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from '../../../components/common/IconDisc';
import { ListRow } from '../../../components/lists/ListRow';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import type { ClientDocument } from '../../../services/api/api.generated';
import { joinDetails, joinLabels } from '../../../utils/text';
import { DOCUMENT_CATEGORIES } from '../documentCategories';
import { listDocumentDetails } from '../documentDetails';
import { useScaledWidth } from './useScaledWidth';

const MIN_WIDTH_FOR_ICON = 360;
const MIN_WIDTH_FOR_FILE_SIZE = 390;

interface DocumentRowProps {
  document: ClientDocument;
  /** Absent offline, where the row is plain text: a disabled row would be too faint to read. */
  onPress?: () => void;
}

export function DocumentRow({ document, onPress }: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const scaledWidth = useScaledWidth();
  const { icon, tone } = DOCUMENT_CATEGORIES[document.category];
  const visibleDetails = listDocumentDetails(document, {
    hasFileSize: scaledWidth >= MIN_WIDTH_FOR_FILE_SIZE,
  });
  const isUnread = document.readAt === null;

  return (
    <ListRow
      leading={scaledWidth >= MIN_WIDTH_FOR_ICON && <IconDisc icon={icon} tone={tone} />}
      title={document.title}
      isTitleBold={isUnread}
      subtitle={joinDetails(...visibleDetails)}
      trailing={isUnread && <View style={styles.unreadMark} />}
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
