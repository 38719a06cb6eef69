import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ItemGroup } from '../../utils/groupItems';
import { CardCell } from './CardCell';
import { GroupLabel } from './GroupLabel';

type Cell<Item> =
  | { type: 'label'; key: string; title: string; isFirst: boolean }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type ForwardedProps = Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached' | 'testID'
>;

interface GroupedListProps<Item> extends ForwardedProps {
  /** Titles are unique. A group with an empty title has no label. */
  groups: readonly ItemGroup<Item>[];
  renderRow: (item: Item) => ReactElement;
  renderLabel?: (title: string, isFirst: boolean) => ReactElement | null;
  onRefresh?: () => unknown;
  /** The list returns to its top when this changes, for example with its order or filter. */
  scrollResetKey?: string;
}

/** A virtualised list of labelled groups, each drawn as one card. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  renderLabel = renderDefaultLabel,
  onRefresh,
  scrollResetKey,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const cells = useMemo(() => groups.flatMap(createCells), [groups]);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement | null {
    if (cell.type === 'label') return renderLabel(cell.title, cell.isFirst);
    return (
      <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
        {renderRow(cell.item)}
      </CardCell>
    );
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      tabIndex={0}
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      refreshControl={refreshControl}
      onEndReachedThreshold={2}
      // Otherwise the list scrolls to follow its first visible row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function renderDefaultLabel(title: string, isFirst: boolean): ReactElement {
  return <GroupLabel label={title} isFirst={isFirst} />;
}

function createCells<Item extends { id: string }>(
  { title, items }: ItemGroup<Item>,
  groupIndex: number,
): Cell<Item>[] {
  const rows = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title === '' || rows.length === 0) return rows;
  return [{ type: 'label', key: `label:${title}`, title, isFirst: groupIndex === 0 }, ...rows];
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
