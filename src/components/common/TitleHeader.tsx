import type { ReactElement } from 'react';

import { Gradient } from './Gradient';
import { HeaderInset } from './HeaderInset';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** The fixed gradient band of a tab's first screen. */
export function TitleHeader(titleBarProps: TitleBarProps): ReactElement {
  return (
    <Gradient>
      <HeaderInset />
      <TitleBar {...titleBarProps} />
    </Gradient>
  );
}
