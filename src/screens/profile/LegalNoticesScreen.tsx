import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import type { IconName } from '../../components/common/Icon';
import { IconDisc } from '../../components/common/IconDisc';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { LEGAL_NOTICES } from '../../constants/legal/legalNotices';
import { LEGAL_NOTICE_IDS, type LegalNoticeId } from '../../types/legalNotice';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';

const ICON_BY_NOTICE_ID: Record<LegalNoticeId, IconName> = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
  risk: 'pulse-outline',
  calculations: 'calculator-outline',
  fonts: 'text-outline',
};

export function LegalNoticesScreen({ navigation }: ProfileScreenProps<'LegalNotices'>): ReactElement {
  return (
    <Screen>
      <BackHeader title="Legal notices" onBack={navigation.goBack} />
      <ScrollContent>
        <RowGroup>
          {LEGAL_NOTICE_IDS.map((noticeId) => (
            <ListRow
              key={noticeId}
              leading={<IconDisc icon={ICON_BY_NOTICE_ID[noticeId]} />}
              title={LEGAL_NOTICES[noticeId].title}
              subtitle={LEGAL_NOTICES[noticeId].summary}
              hasChevron
              onPress={() => navigation.navigate('LegalNotice', { noticeId })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
