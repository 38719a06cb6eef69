import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type StateKind = 'empty' | 'noMatches' | 'notFound' | 'error' | 'offline';

const DEFAULTS: Record<StateKind, { icon: IconName; tone: Tone; title: string; message?: string }> = {
  empty: { icon: 'file-tray-outline', tone: 'primary', title: 'Nothing here yet' },
  noMatches: {
    icon: 'search-outline',
    tone: 'primary',
    title: 'No matches',
    message: 'Try a different search or fewer filters.',
  },
  notFound: {
    icon: 'file-tray-outline',
    tone: 'primary',
    title: 'This is no longer available',
    message: 'Go back to see the latest.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    title: 'We couldn’t load this',
    message: 'Something went wrong on our side. Please try again.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'This needs a connection',
    message: 'It will load when you’re back online.',
  },
};

interface StateViewProps {
  kind: StateKind;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean; isLoading?: boolean };
}

/** Takes the place of content that cannot be shown, and says what to do next. */
export function StateView({
  kind,
  icon = DEFAULTS[kind].icon,
  title = DEFAULTS[kind].title,
  message = DEFAULTS[kind].message,
  action,
}: StateViewProps): ReactElement {
  useAnnouncement(kind === 'empty' ? null : title);

  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconDisc icon={icon} tone={DEFAULTS[kind].tone} size={80} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <Button {...action} variant={kind === 'noMatches' ? 'secondary' : 'primary'} style={styles.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    paddingBottom: SPACING.xxxl,
  },
  title: { maxWidth: 300, marginTop: SPACING.lg },
  message: { maxWidth: 280, marginTop: SPACING.sm },
  action: { minWidth: 212, marginTop: SPACING.xl },
});
