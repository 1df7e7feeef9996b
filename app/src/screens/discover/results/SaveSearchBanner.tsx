import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { shallowEqual } from 'react-redux';

import type { ListingSearch } from '../../../api/discovery';
import { getPageItems } from '../../../api/pagination';
import { useSavedSearchesInfiniteQuery } from '../../../api/savedSearches';
import { Banner } from '../../../components/feedback/Banner';
import { useSaveSearch } from '../../../components/savedSearches/useSaveSearch';
import { useTranslation } from '../../../i18n/useTranslation';
import { pickCriteria } from '../searchCriteria';

export function SaveSearchBanner({ search }: { search: ListingSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSearch = useSaveSearch();
  const savedSearches = getPageItems(useSavedSearchesInfiniteQuery().currentData);

  const criteria = pickCriteria(search);
  const isSaved = savedSearches.some((savedSearch) =>
    shallowEqual(pickCriteria(savedSearch), criteria),
  );

  return isSaved ? (
    <Banner
      icon={CircleCheck}
      tone="success"
      message={t('discover.savedSearches.isSaved')}
      action={{
        label: t('discover.savedSearches.manage'),
        onPress: () => navigation.navigate('SavedSearches'),
      }}
    />
  ) : (
    <Banner
      icon={BellPlus}
      tone="neutral"
      message={t('discover.savedSearches.prompt')}
      action={{
        label: t('discover.savedSearches.save'),
        color: 'accentText',
        requiresConnection: true,
        onPress: () => saveSearch(criteria),
      }}
    />
  );
}
