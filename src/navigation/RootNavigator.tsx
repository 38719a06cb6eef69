import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDevice } from '../contexts/DeviceContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useReportActivity } from '../hooks/useReportActivity';
import { PrivacyCover } from '../screens/auth/PrivacyCover';
import { useAppSelector } from '../store/hooks';
import { selectAuthStep } from '../store/selectors';
import { AuthNavigator } from './AuthNavigator';
import { LockableTabs } from './LockableTabs';

/** Shows the tabs, or the sign-in step that the session is waiting for. */
export function RootNavigator(): ReactElement {
  const styles = useStyles();
  const { files } = useDevice();
  const reportActivity = useReportActivity();
  const authStep = useAppSelector(selectAuthStep);
  const isIdle = useAppSelector(({ session }) => session.status === 'idle');
  const token = useAppSelector(({ session }) => session.token);

  // Runs at launch and whenever a session starts or ends, so that no download outlives its session.
  useEffect(() => {
    files.deleteAllFiles();
  }, [files, token]);

  // Open tabs stay mounted through an idle timeout, so that a half-filled form survives it.
  const [wereTabsMounted, setWereTabsMounted] = useState(false);
  const areTabsMounted = authStep === null || (isIdle && wereTabsMounted);
  if (areTabsMounted !== wereTabsMounted) setWereTabsMounted(areTabsMounted);

  /** Observes every touch without claiming it. */
  function handleTouchCapture(): boolean {
    reportActivity();
    return false;
  }

  return (
    <View testID="app-root" onStartShouldSetResponderCapture={handleTouchCapture} style={styles.root}>
      {areTabsMounted && <LockableTabs isLocked={authStep !== null} />}
      {authStep !== null && <AuthNavigator step={authStep} />}
      <PrivacyCover />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
