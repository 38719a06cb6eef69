import { useMemo, type ReactElement } from 'react';

import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';
import { SelectChip } from '../../../components/forms/SelectChip';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import { useUnreadDocumentCount } from '../../../hooks/useUnreadDocumentCount';
import type { ClientDocument } from '../../../services/api/api.generated';
import type { DocumentFilter } from '../../../types/documentsNavigation';
import { joinDetails, joinLabels } from '../../../utils/text';
import { CATEGORY_ORDER, DOCUMENT_CATEGORIES } from '../documentCategories';
import { listYearOptions } from './documentFilters';
import { YearChip } from './YearChip';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

const CATEGORY_OPTIONS = [
  { value: null, label: 'All categories' },
  ...CATEGORY_ORDER.map((category) => ({ value: category, label: DOCUMENT_CATEGORIES[category].label })),
];

interface DocumentFilterBarProps {
  documents: ClientDocument[];
  filter: DocumentFilter;
  /** Receives only the field that changed. */
  onChange: (change: DocumentFilter) => void;
}

export function DocumentFilterBar({ documents, filter, onChange }: DocumentFilterBarProps): ReactElement {
  const yearOptions = useMemo(() => listYearOptions(documents), [documents]);
  const scaledWidth = useScaledWidth();
  const unreadCount = useUnreadDocumentCount();
  const unreadCountText = unreadCount > 0 && String(unreadCount);

  return (
    <ChipRow>
      <SelectChip
        title="Category"
        label={scaledWidth < MIN_WIDTH_FOR_FULL_LABEL && filter.category === undefined ? 'All' : undefined}
        options={CATEGORY_OPTIONS}
        value={filter.category ?? null}
        isSelected={filter.category !== undefined}
        onChange={(category) => onChange({ category: category ?? undefined })}
      />
      <YearChip options={yearOptions} year={filter.year} onChange={(year) => onChange({ year })} />
      <Chip
        kind="toggle"
        label={joinDetails('Unread', unreadCountText)}
        accessibilityLabel={joinLabels('Unread', unreadCountText)}
        isSelected={filter.isUnreadOnly}
        onPress={() => onChange({ isUnreadOnly: !filter.isUnreadOnly })}
      />
    </ChipRow>
  );
}
