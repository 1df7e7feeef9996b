import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';

import type { Listing } from '../../../api/discovery';
import { useFavoritesInfiniteQuery } from '../../../api/favorites';
import { PhotoCardListSkeleton } from '../../../components/cards/CardSkeletons';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { useTranslation } from '../../../i18n/useTranslation';
import { FavoriteCard } from './FavoriteCard';

const renderFavorite = (listing: Listing) => <FavoriteCard listing={listing} />;

export function FavoritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favoritesQuery = useFavoritesInfiniteQuery();

  return (
    <Screen title={t('discover.favorites.title')}>
      <PagedList
        query={favoritesQuery}
        renderItem={renderFavorite}
        columnCount={2}
        rowGap="lg"
        skeleton={<PhotoCardListSkeleton format="tile" />}
        emptyState={
          <EmptyState
            icon={Heart}
            tone="danger"
            title={t('discover.favorites.emptyTitle')}
            message={t('discover.favorites.emptyMessage')}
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
