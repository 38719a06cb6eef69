import type { ReactElement } from 'react';
import { DefaultFlash, type MessageComponentProps } from 'react-native-flash-message';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/layout';

/** Replaces the library's animation, which ignores the reduced motion setting. */
export function AnimatedFlashMessage(props: MessageComponentProps): ReactElement {
  return (
    <Animated.View
      entering={FadeInUp.duration(DURATION_MS.medium)}
      exiting={FadeOut.duration(DURATION_MS.short)}
    >
      <DefaultFlash {...props} />
    </Animated.View>
  );
}
