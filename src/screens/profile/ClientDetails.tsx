import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import type { Profile } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { ClientCardLayout } from './ClientCardLayout';

function describePreviousSignIn({ previousSignInAt, currentDate }: Profile): string {
  if (previousSignInAt === null) return 'This is your first sign-in';
  const isThisYear = formatDate(previousSignInAt, 'year') === formatDate(currentDate, 'year');
  return `Last signed in ${formatDate(previousSignInAt, isThisYear ? 'dayMonthTime' : 'dateTime')}`;
}

export function ClientDetails({ profile }: { profile: Profile }): ReactElement {
  return (
    <ClientCardLayout disc={<Avatar name={profile.fullName} variant="profile" />}>
      <AppText variant="section">{profile.fullName}</AppText>
      <AppText variant="footnote" color="textMuted" selectable>
        Client {profile.clientNumber}
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {describePreviousSignIn(profile)}
      </AppText>
    </ClientCardLayout>
  );
}
