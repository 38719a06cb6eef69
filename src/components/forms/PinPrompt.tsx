import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { HeaderInset } from '../common/HeaderInset';
import { Logo } from '../common/Logo';
import { TextLink } from '../common/TextLink';
import { PinInput } from './PinInput';

export interface PinPromptAction {
  label: string;
  onPress: () => void;
}

interface PinPromptProps {
  title: string;
  message: string;
  error: string | null;
  /** Returns whether the PIN was accepted. */
  onSubmit: (pin: string) => boolean | Promise<boolean>;
  /** One or two links below the keypad. */
  actions: PinPromptAction[];
}

/** A whole screen that asks for a PIN on the brand gradient. */
export function PinPrompt({ title, message, error, onSubmit, actions }: PinPromptProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  return (
    <Gradient style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <HeaderInset />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isLargeText && <Logo size={isShortWindow ? 44 : 56} />}
          <AppText role="heading" variant="title" color="onGradient" align="center" style={styles.title}>
            {title}
          </AppText>
          <AppText color="onGradientMuted" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
        <PinInput variant="gradient" error={error} onSubmit={onSubmit} />
        <View style={styles.spacer} />
        <View style={[styles.actions, actions.length > 1 && styles.actionPair]}>
          {actions.map((action) => (
            <TextLink key={action.label} {...action} color="onGradient" />
          ))}
        </View>
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  header: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xxl },
  title: { marginTop: SPACING.sm },
  spacer: { flexGrow: 1, minHeight: SPACING.sm, maxHeight: SPACING.xxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  actionPair: { minWidth: 272, justifyContent: 'space-between' },
});
