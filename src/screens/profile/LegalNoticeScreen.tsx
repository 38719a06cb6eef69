import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { RowGroup } from '../../components/lists/RowGroup';
import { SPACING } from '../../constants/layout';
import { LEGAL_NOTICES } from '../../constants/legal/legalNotices';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';

export function LegalNoticeScreen({ navigation, route }: ProfileScreenProps<'LegalNotice'>): ReactElement {
  const { title, summary, sections } = LEGAL_NOTICES[route.params.noticeId];

  return (
    <Screen>
      <BackHeader title={title} onBack={navigation.goBack} />
      {/* The text holds no control, so the scroll view itself takes keyboard focus. */}
      <ScrollContent tabIndex={0}>
        <AppText variant="heading" style={styles.summary}>
          {summary}
        </AppText>
        <RowGroup>
          {sections.map(({ heading, paragraphs }) => (
            <View key={heading} style={styles.section}>
              <AppText role="heading" variant="callout" weight="semibold">
                {heading}
              </AppText>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} color="textMuted" selectable>
                  {paragraph}
                </AppText>
              ))}
            </View>
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: SPACING.sm, marginBottom: SPACING.lg, paddingHorizontal: SPACING.xs },
  section: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});
