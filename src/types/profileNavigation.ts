import type { LegalNoticeId } from './legalNotice';

export type ProfileStackParamList = {
  Profile: undefined;
  ChangePassword: undefined;
  ChangePin: undefined;
  SecurityActivity: undefined;
  LegalNotices: undefined;
  LegalNotice: { noticeId: LegalNoticeId };
};
