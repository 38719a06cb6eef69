import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HeroScreen } from '../../components/common/HeroScreen';
import { GroupLabel } from '../../components/lists/GroupLabel';
import { RowGroup } from '../../components/lists/RowGroup';
import { SignOutDialog } from '../../components/modals/SignOutDialog';
import { RADIUS, SPACING } from '../../constants/layout';
import { useGetProfileQuery } from '../../services/api/api.generated';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';
import { AppearanceRow } from './AppearanceRow';
import { ClientCard } from './ClientCard';
import { ReportingCurrencyRow } from './ReportingCurrencyRow';
import { SettingRow } from './SettingRow';

export function ProfileScreen({ navigation }: ProfileScreenProps<'Profile'>): ReactElement {
  const profileQuery = useGetProfileQuery();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <HeroScreen title="Profile" onRefresh={profileQuery.refetch}>
      <ClientCard query={profileQuery} />

      <GroupLabel label="Preferences" />
      <RowGroup>
        <ReportingCurrencyRow profile={profileQuery.data} />
        <AppearanceRow />
      </RowGroup>

      <GroupLabel label="Security" />
      <RowGroup>
        <SettingRow
          icon="key-outline"
          title="Change password"
          needsConnection
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingRow
          icon="keypad-outline"
          title="Change PIN"
          needsConnection
          onPress={() => navigation.navigate('ChangePin')}
        />
        <SettingRow
          icon="time-outline"
          title="Recent activity"
          needsConnection
          onPress={() => navigation.navigate('SecurityActivity')}
        />
      </RowGroup>

      <GroupLabel label="About" />
      <RowGroup>
        <SettingRow
          icon="information-circle-outline"
          title="Legal notices"
          onPress={() => navigation.navigate('LegalNotices')}
        />
      </RowGroup>

      <Button
        label="Sign out"
        variant="destructiveSecondary"
        onPress={() => setIsSignOutOpen(true)}
        style={styles.signOut}
      />
      <AppText variant="footnote" color="textMuted" align="center">
        Wrenfield version {appConfig.expo.version}
      </AppText>
      <SignOutDialog isOpen={isSignOutOpen} onCancel={() => setIsSignOutOpen(false)} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginVertical: SPACING.lg, borderRadius: RADIUS.card },
});
