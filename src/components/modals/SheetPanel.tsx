import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const CLOSE_DRAG_DISTANCE = 72;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useAnnouncement(title);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      else dragOffset.set(withTiming(0, { duration: DURATION_MS.short }));
    });

  return (
    <Animated.View
      entering={SlideInDown.duration(DURATION_MS.medium)}
      exiting={SlideOutDown.duration(DURATION_MS.short)}
      style={styles.container}
    >
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.panel, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" accessibilityLabel="Close" color="textMuted" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
