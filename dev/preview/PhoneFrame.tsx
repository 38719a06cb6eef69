import type { CSSProperties, ReactElement } from 'react';

import { DARK_COLORS } from '../../src/constants/colors';
import { RADIUS } from '../../src/constants/layout';

/** Loads this page again in a phone-sized iframe, where the window's dimensions are a phone's too. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={styles.page}>
      <iframe title="Wrenfield" src={window.location.href} style={styles.frame} />
    </div>
  );
}

const styles = {
  page: { position: 'fixed', inset: 0, display: 'flex', background: DARK_COLORS.border },
  frame: { width: 390, height: 844, maxHeight: '96%', margin: 'auto', border: 0, borderRadius: RADIUS.sheet },
} satisfies Record<string, CSSProperties>;
