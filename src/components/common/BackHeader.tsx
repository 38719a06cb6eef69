import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Gradient } from './Gradient';
import { HeaderInset } from './HeaderInset';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title: string;
  onBack: () => void;
  variant?: 'plain' | 'gradient';
  /** One icon button at the end of the bar. */
  action?: ReactNode;
  /** Content below the bar. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  onBack,
  variant = 'plain',
  action,
  children,
}: BackHeaderProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'gradient' ? 'onGradient' : 'text';

  const content = (
    <>
      <HeaderInset />
      <View style={styles.bar}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" color={color} onPress={onBack} />
        <AppText
          role="heading"
          variant="callout"
          weight="semibold"
          color={color}
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </>
  );

  if (variant === 'gradient') return <Gradient>{content}</Gradient>;

  return (
    <View style={styles.plain}>
      <FocusedStatusBar />
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
}));
