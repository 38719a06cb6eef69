import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The icon, title and explanation above a form's card. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.intro}>
      {!isShortWindow && <IconDisc icon={icon} size={64} />}
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={!isShortWindow && styles.titleBelowIcon}
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  titleBelowIcon: { marginTop: SPACING.md },
  message: { maxWidth: 300, marginTop: SPACING.xs },
});
