import { useState } from 'react';

import type { ListingSearch } from '../../../api/discovery';
import { RangeCalendar } from '../../../components/calendar/RangeCalendar';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { Text } from '../../../components/primitives/Text';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { type TranslationKey, useTranslation } from '../../../i18n/useTranslation';
import { getDateRange, NO_DATES } from '../searchCriteria';

export function getDatesTitleKey({ listingType }: ListingSearch): TranslationKey {
  return listingType === 'equipment' ? 'discover.dates.equipment' : 'discover.dates.event';
}

interface DateRangeSheetProps {
  search: ListingSearch;
  onApply: (search: ListingSearch) => void;
}

export function DateRangeSheet({ search, onApply }: DateRangeSheetProps) {
  const { t, formatDateRange } = useTranslation();
  const closeSheet = useCloseSheet();
  const [range, setRange] = useState(getDateRange(search));

  function applyRange() {
    closeSheet();
    onApply({ ...search, ...(range ?? NO_DATES) });
  }

  return (
    <Sheet
      title={t(getDatesTitleKey(search))}
      headerAction={
        <TextButton label={t('discover.filters.reset')} onPress={() => setRange(null)} />
      }
      footer={<Button label={t('common.done')} onPress={applyRange} />}
    >
      <RangeCalendar range={range} onChange={setRange} />
      <Text
        aria-live="polite"
        variant={range ? 'smallStrong' : 'small'}
        color="textSecondary"
        align="center"
      >
        {range ? formatDateRange(range.startDate, range.endDate) : t('discover.dates.hint')}
      </Text>
    </Sheet>
  );
}
