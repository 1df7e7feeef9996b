import { type PropsWithChildren, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { TextButton } from '../../components/controls/TextButton';
import { ScreenFrame, Toolbar } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Column, Row } from '../../components/primitives/Flex';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchRecorded } from '../../store/recentSearches';
import { spacing } from '../../theme/tokens';
import { FilterChips } from './filters/FilterChips';
import { NoResults } from './results/NoResults';
import { SearchResults } from './results/SearchResults';
import { RecentSearches } from './search/RecentSearches';
import { SearchField } from './search/SearchField';
import { LISTING_TYPES } from './searchCriteria';
import { type DiscoverTabParams, useDiscoverState } from './useDiscoverState';

export function DiscoverScreen({ route }: { route: { params?: DiscoverTabParams } }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const discover = useDiscoverState(route.params);
  const recentQueries = useAppSelector((state) => state.recentSearches.queries);
  const [isEditing, setIsEditing] = useState(false);

  const { text, search: selectedSearch } = discover.selectedSegment;
  const showsRecentSearches = isEditing && text === '' && recentQueries.length > 0;
  const visibleType = showsRecentSearches ? null : selectedSearch.listingType;

  function finishEditing(finalText: string) {
    setIsEditing(false);
    Keyboard.dismiss();
    discover.submitText(finalText);
    if (finalText.trim()) dispatch(searchRecorded(finalText.trim()));
  }

  return (
    <ScreenFrame>
      <Toolbar>
        <Row gap="sm" style={styles.searchRow}>
          <SearchField
            listingType={selectedSearch.listingType}
            text={text}
            onChangeText={discover.typeText}
            onStartEditing={() => setIsEditing(true)}
            onFinishEditing={() => finishEditing(text)}
            onClear={() => discover.submitText('')}
          />
          {showsRecentSearches ? (
            <TextButton label={t('common.cancel')} onPress={() => finishEditing('')} />
          ) : (
            <NotificationBell />
          )}
        </Row>
        <SegmentedControl
          segments={LISTING_TYPES.map((value) => ({
            value,
            label: t(`listings.segments.${value}`),
          }))}
          value={selectedSearch.listingType}
          onChange={(listingType) => {
            if (isEditing) finishEditing(text);
            discover.selectType(listingType);
          }}
        />
        {!showsRecentSearches && (
          <FilterChips search={selectedSearch} onChange={discover.setFilters} />
        )}
      </Toolbar>
      <Column fill>
        {discover.visitedSegments.map(({ search, planLink }) => (
          <Layer key={search.listingType} isHidden={search.listingType !== visibleType}>
            <SearchResults
              search={search}
              planLink={planLink}
              isHidden={search.listingType !== visibleType}
              onRemovePlanLink={discover.removePlanLink}
              emptyState={
                <NoResults
                  search={search}
                  onClearFilters={() => discover.setFilters({ listingType: search.listingType })}
                  onClearQuery={() => finishEditing('')}
                />
              }
            />
          </Layer>
        ))}
        {showsRecentSearches && (
          <RecentSearches
            queries={recentQueries}
            onSelect={finishEditing}
            onCancel={() => finishEditing('')}
          />
        )}
      </Column>
    </ScreenFrame>
  );
}

/** Hides `children` without changing their layout, so that a list keeps its scroll position. */
function Layer({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden && styles.hiddenLayer]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { marginTop: spacing.sm },
  hiddenLayer: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
