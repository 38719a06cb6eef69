import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { StateView } from '../../../components/common/StateView';
import { GroupedList } from '../../../components/lists/GroupedList';
import { SPACING } from '../../../constants/layout';
import type { PositionList } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { filterHoldings, groupHoldings, sortHoldings, type HoldingsOptions } from './arrangeHoldings';
import { AssetClassLabel } from './AssetClassLabel';
import { HoldingColumnLabels } from './HoldingColumnLabels';
import { HoldingRow } from './HoldingRow';

interface HoldingListProps {
  positions: PositionList;
  options: HoldingsOptions;
  onClearSearch: () => void;
  onOpenHolding: (instrumentId: string) => void;
  onRefresh: () => unknown;
}

export function HoldingList({
  positions,
  options,
  onClearSearch,
  onOpenHolding,
  onRefresh,
}: HoldingListProps): ReactElement {
  const { allocation, reportingCurrency, asOf } = positions;
  const hasBonds = allocation.some(({ assetClass }) => assetClass === 'fixed_income');
  const { isGrouped, order } = options;
  const search = useDeferredValue(options.search ?? '');

  const holdings = useMemo(() => sortHoldings(positions, order), [positions, order]);
  const matches = useMemo(() => filterHoldings(holdings, search), [holdings, search]);
  const groups = useMemo(
    () => (isGrouped ? groupHoldings(matches, allocation) : [{ title: '', items: matches }]),
    [isGrouped, matches, allocation],
  );

  if (holdings.length === 0) {
    return (
      <StateView
        kind="empty"
        icon="pie-chart-outline"
        title="No holdings yet"
        message="Investments and cash will appear here once they are booked."
      />
    );
  }
  if (matches.length === 0) {
    return (
      <StateView
        kind="noMatches"
        title="No matching holdings"
        message="Search by name, ISIN or currency."
        action={{ label: 'Clear search', onPress: onClearSearch }}
      />
    );
  }

  function renderLabel(assetClass: string, isFirst: boolean): ReactElement | null {
    const slice = allocation.find((candidate) => candidate.assetClass === assetClass);
    if (!slice) return null;
    return (
      <AssetClassLabel
        slice={slice}
        currency={reportingCurrency}
        hasSubtotal={matches.length === holdings.length}
        isFirst={isFirst}
      />
    );
  }

  return (
    <GroupedList
      groups={groups}
      scrollResetKey={`${isGrouped} ${order} ${search}`}
      renderLabel={renderLabel}
      renderRow={(holding) => (
        <>
          {holding === groups[0]?.items[0] && positions.items.length > 0 && <HoldingColumnLabels />}
          <HoldingRow holding={holding} reportingCurrency={reportingCurrency} onOpen={onOpenHolding} />
        </>
      )}
      ListFooterComponent={
        asOf === null ? null : (
          <AppText variant="caption" color="textMuted" align="center" style={styles.footer}>
            Values in {reportingCurrency} as of {formatDate(asOf, 'dateTime')}
            {hasBonds && '\nBond values include accrued interest'}
          </AppText>
        )
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.lg },
});
