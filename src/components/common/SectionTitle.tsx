import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

interface SectionTitleProps {
  title: string;
  onSeeAll?: () => void;
}

export function SectionTitle({ title, onSeeAll }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <TextLink label="See all" accessibilityLabel={`See all ${title.toLowerCase()}`} onPress={onSeeAll} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
});
