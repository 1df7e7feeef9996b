import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';

import type { SavedSearchResponse } from '../../../api/generated';
import { useSavedSearchesInfiniteQuery } from '../../../api/savedSearches';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CardListSkeleton } from '../../../components/feedback/Skeleton';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import { SavedSearchCard } from './SavedSearchCard';

const renderSavedSearch = (savedSearch: SavedSearchResponse) => (
  <SavedSearchCard key={savedSearch.id} savedSearch={savedSearch} />
);

export function SavedSearchesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedSearchesQuery = useSavedSearchesInfiniteQuery();

  return (
    <Screen title={t('discover.savedSearches.title')}>
      <PagedList
        query={savedSearchesQuery}
        renderItem={renderSavedSearch}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon={BellPlus}
            title={t('discover.savedSearches.emptyTitle')}
            message={t('discover.savedSearches.emptyMessage')}
          >
            <Button
              label={t('discover.open')}
              isCompact
              onPress={() => navigation.navigate('Home', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
