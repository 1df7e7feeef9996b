import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { ListingSearch, SortOrder } from '../../../api/discovery';
import { CitySheet } from '../../../components/cities/CitySheet';
import { Chip } from '../../../components/controls/Chip';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Switch } from '../../../components/controls/Switch';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerButton } from '../../../components/forms/PickerField';
import { Row } from '../../../components/primitives/Flex';
import { Text } from '../../../components/primitives/Text';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import { NO_DATES } from '../searchCriteria';
import { useCriteriaLabels } from '../useCriteriaLabels';
import { DateRangeSheet, getDatesTitleKey } from './DateRangeSheet';
import { useCategoryFilterOptions } from './useCategoryFilterOptions';

const EVENT_SORT_ORDERS: SortOrder[] = ['soonest', 'newest'];
const PRICED_SORT_ORDERS: SortOrder[] = ['newest', 'price_asc', 'price_desc'];

interface FilterFieldProps {
  search: ListingSearch;
  onChange: (search: ListingSearch) => void;
}

export function CategoryFilter({ search, onChange }: FilterFieldProps) {
  const { t } = useTranslation();
  const categories = useCategoryFilterOptions(search.listingType);

  return (
    <FieldFrame label={t('listings.category')}>
      <Row wrap gap="sm">
        {categories.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={value === search.category}
            onPress={() =>
              onChange({ ...search, category: value === search.category ? null : value })
            }
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function CityFilter({ search, onChange }: FilterFieldProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const labels = useCriteriaLabels(search);

  return (
    <FieldFrame label={t('common.city.label')}>
      <PickerButton
        label={t('common.city.label')}
        valueText={search.city ? labels.city : undefined}
        placeholder={t('common.city.all')}
        icon={MapPin}
        hasChevron
        onPress={() =>
          openSheet(
            <CitySheet allowsAllCities onSelect={(city) => onChange({ ...search, city })} />,
          )
        }
        onClear={() => onChange({ ...search, city: null })}
      />
    </FieldFrame>
  );
}

export function DateFilter({ search, onChange }: FilterFieldProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const labels = useCriteriaLabels(search);
  const title = t(getDatesTitleKey(search));

  return (
    <FieldFrame label={title}>
      <PickerButton
        label={title}
        valueText={labels.dates ?? undefined}
        placeholder={t('discover.dates.any')}
        icon={Calendar}
        hasChevron
        onPress={() => openSheet(<DateRangeSheet search={search} onApply={onChange} />)}
        onClear={() => onChange({ ...search, ...NO_DATES })}
      />
    </FieldFrame>
  );
}

export function OpportunityFilter({ search, onChange }: FilterFieldProps) {
  const { t } = useTranslation();
  const label = t('discover.filters.opportunities');

  return (
    <Row gap="md">
      <Text variant="smallStrong" fill>
        {label}
      </Text>
      <Switch
        label={label}
        value={Boolean(search.isOpportunity)}
        onChange={(isOpportunity) => onChange({ ...search, isOpportunity })}
      />
    </Row>
  );
}

/** The first order is the server's default, for which `search.sort` stays undefined. */
export function SortOrderField({ search, onChange }: FilterFieldProps) {
  const { t } = useTranslation();
  const typeOrders = search.listingType === 'event' ? EVENT_SORT_ORDERS : PRICED_SORT_ORDERS;
  const sortOrders: SortOrder[] = search.query ? ['best_match', ...typeOrders] : typeOrders;
  const defaultOrder = sortOrders[0]!;

  return (
    <FieldFrame label={t('common.sortBy')}>
      <SegmentedControl
        segments={sortOrders.map((value) => ({ value, label: t(`discover.sort.${value}`) }))}
        value={search.sort ?? defaultOrder}
        onChange={(sortOrder) =>
          onChange({ ...search, sort: sortOrder === defaultOrder ? undefined : sortOrder })
        }
      />
    </FieldFrame>
  );
}
