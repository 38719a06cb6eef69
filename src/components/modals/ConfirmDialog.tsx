import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Backdrop } from './Backdrop';
import { Portal } from './Portal';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useAnnouncement(isOpen ? title : null);

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  if (!isOpen) return null;

  return (
    <Portal>
      <Backdrop justifyContent="center" onClose={handleClose}>
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          entering={FadeIn.duration(DURATION_MS.short)}
          exiting={FadeOut.duration(DURATION_MS.short)}
          style={styles.dialog}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {!isLargeText && <IconDisc icon={icon} tone={isDestructive ? 'negative' : 'primary'} size={64} />}
            <AppText
              role="heading"
              variant="heading"
              align="center"
              style={!isLargeText && styles.titleBelowIcon}
            >
              {title}
            </AppText>
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
          </View>
        </Animated.View>
      </Backdrop>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    marginHorizontal: SPACING.xl,
    marginBottom: SPACING.xxxl,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
  },
  content: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  titleBelowIcon: { marginTop: SPACING.sm },
  buttons: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
}));
