import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPageItems, type Pages } from '../../api/pagination';
import { useTranslation } from '../../i18n/useTranslation';
import { SCREEN_PADDING, spacing, type SpacingName } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { TextButton } from '../controls/TextButton';
import { useReportFetchTime } from '../feedback/OfflineStrip';
import { type QueryResult, QueryState } from '../feedback/QueryState';
import { usePullToRefresh } from './usePullToRefresh';

const COLUMN_GAP = spacing.md;
const DETACHED_REF = { current: null };

export interface PagedQueryResult<Item> extends QueryResult<Pages<Item>> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  /** Keep it stable, at module level or in useCallback: a new function re-renders every row. */
  renderItem: (item: Item, index: number) => ReactNode;
  skeleton: ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  rowGap?: SpacingName;
  columnCount?: number;
  /** The list scrolls to its top when this changes, as it should for other search results. */
  scrollResetKey?: string;
  /** A hidden list ignores a press on its tab and reports no time to the Offline strip. */
  isHidden?: boolean;
}

/** A virtualized list with its loading, empty and error states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  rowGap = 'md',
  columnCount = 1,
  scrollResetKey,
  isHidden,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => getPageItems(query.currentData), [query.currentData]);
  const listRef = useRef<FlashListRef<Item>>(null);
  useReportFetchTime(isHidden ? undefined : query.fulfilledTimeStamp);
  useScrollToTop(isHidden ? DETACHED_REF : listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View style={[styles.cell, { paddingBottom: spacing[rowGap] }]}>
        {renderItem(item, index)}
      </View>
    ),
    [renderItem, rowGap],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemId}
      numColumns={columnCount}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // A new first item must come into view rather than stay above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryState query={query} skeleton={skeleton} isCompact={header !== undefined}>
            {() => emptyState}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        query.hasNextPage && items.length > 0 ? (
          <NextPageFooter isFetching={query.isFetching} onPress={loadNextPage} />
        ) : null
      }
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

export function NextPageFooter({
  isFetching,
  onPress,
}: {
  isFetching: boolean;
  onPress: () => unknown;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return isFetching ? (
    <ActivityIndicator color={colors.textMuted} style={styles.spinner} />
  ) : (
    <TextButton label={t('common.showMore')} requiresConnection onPress={onPress} />
  );
}

// Each cell pads half of the column gap, and the content pads the rest of the screen padding.
const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING - COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
  header: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: spacing.sm },
  spinner: { padding: spacing.md },
});
