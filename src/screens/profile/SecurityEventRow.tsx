import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { ListRow } from '../../components/lists/ListRow';
import type { Tone } from '../../constants/colors';
import type { SecurityEvent, SecurityEventType } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { joinLabels } from '../../utils/text';

interface EventPresentation {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
}

const STAFF_ACTION = { subtitle: 'By Wrenfield', icon: 'business-outline', tone: 'neutral' } as const;

const PRESENTATION_BY_TYPE: Record<SecurityEventType, EventPresentation> = {
  signed_in: { title: 'Signed in', icon: 'log-in-outline', tone: 'primary' },
  signed_out: { title: 'Signed out', icon: 'log-out-outline', tone: 'neutral' },
  password_rejected: { title: 'Wrong password entered', icon: 'warning-outline', tone: 'warning' },
  pin_rejected: { title: 'Wrong PIN entered', icon: 'warning-outline', tone: 'warning' },
  password_changed: { title: 'Password changed', icon: 'key-outline', tone: 'positive' },
  pin_created: { title: 'PIN set up', icon: 'keypad-outline', tone: 'positive' },
  pin_changed: { title: 'PIN changed', icon: 'keypad-outline', tone: 'positive' },
  temporary_password_requested: {
    title: 'Temporary password requested',
    icon: 'mail-outline',
    tone: 'primary',
  },
  temporary_pin_requested: { title: 'Temporary PIN requested', icon: 'mail-outline', tone: 'primary' },
  temporary_password_used: { title: 'Temporary password used', icon: 'mail-open-outline', tone: 'primary' },
  temporary_pin_used: { title: 'Temporary PIN used', icon: 'mail-open-outline', tone: 'primary' },
  locked: {
    title: 'Account locked',
    subtitle: 'After 5 wrong attempts',
    icon: 'lock-closed-outline',
    tone: 'negative',
  },
  unlocked: { title: 'Account unlocked', ...STAFF_ACTION },
  suspended: { title: 'Access suspended', ...STAFF_ACTION },
  reactivated: { title: 'Access restored', ...STAFF_ACTION },
  invited: { title: 'New invitation sent', ...STAFF_ACTION },
  details_corrected: { title: 'Your details updated', ...STAFF_ACTION },
};

export function SecurityEventRow({ event }: { event: SecurityEvent }): ReactElement {
  const { title, subtitle, icon, tone } = PRESENTATION_BY_TYPE[event.type];
  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <AppText variant="label" color="textMuted" isTabular>
          {formatDate(event.occurredAt, 'time')}
        </AppText>
      }
      accessibilityLabel={joinLabels(title, subtitle, formatDate(event.occurredAt, 'dateTime'))}
    />
  );
}
