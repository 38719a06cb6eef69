import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '../../components/common/Gradient';
import { useAppSelector } from '../../store/hooks';
import { Wordmark } from './Wordmark';

/** Covers the app while it is in the background, and on resume until the timeouts have been checked. */
export function PrivacyCover(): ReactElement | null {
  const isInBackground = useAppSelector(({ deviceStatus }) => deviceStatus.isInBackground);
  if (!isInBackground) return null;

  return (
    <Gradient testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Wordmark />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center' },
});
