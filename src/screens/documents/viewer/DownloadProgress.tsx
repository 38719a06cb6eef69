import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconDisc } from '../../../components/common/IconDisc';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import type { ClientDocument } from '../../../services/api/api.generated';
import { DOCUMENT_CATEGORIES } from '../documentCategories';
import { formatFileSize } from '../documentDetails';

const BAR_HEIGHT = 6;

interface DownloadProgressProps {
  document: ClientDocument;
  /** From 0 to 1. At 1 the document is being opened. */
  fraction: number;
}

export function DownloadProgress({ document, fraction }: DownloadProgressProps): ReactElement {
  const styles = useStyles();
  const { icon, tone } = DOCUMENT_CATEGORIES[document.category];
  const label = fraction < 1 ? 'Downloading' : 'Opening';
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <IconDisc icon={icon} tone={tone} size={80} />
      <AppText variant="heading" align="center">
        {label}…
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="footnote" color="textMuted" isTabular>
        {formatFileSize(document.sizeBytes * fraction)} of {formatFileSize(document.sizeBytes)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.xl,
    backgroundColor: colors.background,
  },
  track: { width: 212, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
