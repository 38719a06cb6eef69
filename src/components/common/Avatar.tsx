import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

const TEXT_PROPS = {
  row: { variant: 'label', weight: 'semibold', color: 'primary' },
  profile: { variant: 'heading', color: 'onPrimary' },
} as const;

interface AvatarProps {
  name: string;
  variant?: keyof typeof TEXT_PROPS;
}

export function Avatar({ name, variant = 'row' }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles[variant]]} aria-hidden>
      <AppText {...TEXT_PROPS[variant]} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  row: { width: 40, height: 40, backgroundColor: colors.primaryTint },
  profile: { width: 56, height: 56, backgroundColor: colors.primary },
}));
