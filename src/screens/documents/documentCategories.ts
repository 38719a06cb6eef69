import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../constants/colors';
import type { DocumentCategory } from '../../services/api/api.generated';

export const CATEGORY_ORDER: DocumentCategory[] = ['statement', 'advice', 'tax', 'report', 'other'];

export const DOCUMENT_CATEGORIES: Record<DocumentCategory, { label: string; icon: IconName; tone: Tone }> = {
  statement: { label: 'Statements', icon: 'document-text-outline', tone: 'primary' },
  advice: { label: 'Advice', icon: 'reader-outline', tone: 'positive' },
  tax: { label: 'Tax', icon: 'calculator-outline', tone: 'warning' },
  report: { label: 'Reports', icon: 'bar-chart-outline', tone: 'primary' },
  other: { label: 'Other', icon: 'mail-outline', tone: 'neutral' },
};
