export const LEGAL_NOTICE_IDS = ['terms', 'privacy', 'risk', 'calculations', 'fonts'] as const;

export type LegalNoticeId = (typeof LEGAL_NOTICE_IDS)[number];

export interface LegalNotice {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
