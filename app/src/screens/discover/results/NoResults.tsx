import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useWindowDimensions } from 'react-native';

import type { ListingSearch } from '../../../api/discovery';
import type { WorkCategory } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { WORK_CATEGORIES } from '../../../components/listings/categories';
import { useRoleGate } from '../../../components/users/useRoleGate';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasCriteriaBesides } from '../searchCriteria';

// Below this window height the icon pushes the buttons under the tab bar.
const MIN_HEIGHT_WITH_ICON = 640;

interface NoResultsProps {
  search: ListingSearch;
  onClearFilters: () => void;
  onClearQuery: () => void;
}

export function NoResults({ search, onClearFilters, onClearQuery }: NoResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWithRole = useRoleGate();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;
  const hasFilters = hasCriteriaBesides(search, 'query');
  const isEventSearch = search.listingType === 'event';

  function openEventEditor() {
    runWithRole('organizer', () => navigation.navigate('NewEvent'));
  }

  function openOrderEditor() {
    navigation.navigate('NewOrder', {
      title: search.query ?? undefined,
      category: isWorkCategory(search.category) ? search.category : undefined,
      city: search.city ?? undefined,
    });
  }

  return (
    <EmptyState
      icon={hasIcon ? Search : undefined}
      title={t('discover.empty.title')}
      message={t(`discover.empty.${search.listingType}`)}
    >
      {hasFilters && (
        <Button
          label={t('discover.filters.clear')}
          variant="secondary"
          isCompact
          onPress={onClearFilters}
        />
      )}
      {!hasFilters && Boolean(search.query) && (
        <Button
          label={t('discover.empty.showAll')}
          variant="secondary"
          isCompact
          onPress={onClearQuery}
        />
      )}
      <Button
        label={t(isEventSearch ? 'discover.empty.createEvent' : 'orders.post')}
        isCompact
        requiresConnection
        onPress={isEventSearch ? openEventEditor : openOrderEditor}
      />
    </EmptyState>
  );
}

function isWorkCategory(category: ListingSearch['category']): category is WorkCategory {
  return category != null && category in WORK_CATEGORIES;
}
