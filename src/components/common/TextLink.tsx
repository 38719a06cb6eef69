import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  style,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      <AppText weight="medium" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
