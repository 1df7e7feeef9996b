import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { shallowEqual } from 'react-redux';

import type { ListingSearch } from '../../../api/discovery';
import { CitySheet } from '../../../components/cities/CitySheet';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { getDateRange, getWeekendRange, NO_DATES } from '../searchCriteria';
import { useCriteriaLabels } from '../useCriteriaLabels';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterSheet } from './FilterSheet';
import { useCategoryFilterOptions } from './useCategoryFilterOptions';

interface FilterChipsProps {
  search: ListingSearch;
  onChange: (search: ListingSearch) => void;
}

export function FilterChips({ search, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const labels = useCriteriaLabels(search);
  const categories = useCategoryFilterOptions(search.listingType);
  const selectedCategory = categories.find(({ value }) => value === search.category);
  const otherCategories = categories.filter((category) => category !== selectedCategory);

  function openFilterSheet() {
    openSheet(<FilterSheet search={search} onApply={onChange} />);
  }

  function openCitySheet() {
    openSheet(<CitySheet allowsAllCities onSelect={(city) => onChange({ ...search, city })} />);
  }

  return (
    // The key scrolls back to the start, where the selected category moves to.
    <ChipScroller key={`${search.listingType}/${search.category}`}>
      <Chip
        label={t('discover.filters.title')}
        icon={SlidersHorizontal}
        isIconOnly
        onPress={openFilterSheet}
      />
      <Chip
        label={labels.city}
        icon={MapPin}
        isSelected={Boolean(search.city)}
        isTruncated
        onPress={openCitySheet}
      />
      {search.listingType === 'event' && <EventChips search={search} onChange={onChange} />}
      {search.listingType === 'equipment' && (
        <Chip
          label={labels.dates ?? t('discover.dates.any')}
          icon={Calendar}
          isSelected={labels.dates !== null}
          onPress={() => openSheet(<DateRangeSheet search={search} onApply={onChange} />)}
        />
      )}
      {selectedCategory && (
        <Chip
          label={selectedCategory.label}
          icon={selectedCategory.icon}
          isSelected
          onPress={() => onChange({ ...search, category: null })}
        />
      )}
      {labels.price !== null && <Chip label={labels.price} isSelected onPress={openFilterSheet} />}
      {search.sort && (
        <Chip
          label={t(`discover.sort.${search.sort}`)}
          icon={ArrowUpDown}
          isSelected
          onPress={openFilterSheet}
        />
      )}
      {otherCategories.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          onPress={() => onChange({ ...search, category: value })}
        />
      ))}
    </ChipScroller>
  );
}

function EventChips({ search, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const labels = useCriteriaLabels(search);
  const isWeekend = shallowEqual(getDateRange(search), getWeekendRange());
  const customDatesLabel = isWeekend ? null : labels.dates;

  return (
    <>
      <Chip
        label={t('discover.filters.opportunities')}
        isSelected={Boolean(search.isOpportunity)}
        onPress={() => onChange({ ...search, isOpportunity: !search.isOpportunity })}
      />
      <Chip
        label={t('discover.dates.weekend')}
        isSelected={isWeekend}
        onPress={() => onChange({ ...search, ...(isWeekend ? NO_DATES : getWeekendRange()) })}
      />
      <Chip
        label={customDatesLabel ?? t('discover.dates.event')}
        icon={Calendar}
        isSelected={customDatesLabel !== null}
        onPress={() => openSheet(<DateRangeSheet search={search} onApply={onChange} />)}
      />
    </>
  );
}
