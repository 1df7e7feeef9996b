import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ListingSearch } from '../../../api/discovery';
import { API_LIMITS } from '../../../api/generatedLimits';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { PriceRangeField } from '../../../components/forms/PriceField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useTranslation } from '../../../i18n/useTranslation';
import {
  CategoryFilter,
  CityFilter,
  DateFilter,
  OpportunityFilter,
  SortOrderField,
} from './FilterFields';

interface FilterSheetProps {
  search: ListingSearch;
  onApply: (search: ListingSearch) => void;
}

export function FilterSheet({ search, onApply }: FilterSheetProps) {
  const { listingType, query } = search;
  const { t, formatPriceInput, parsePriceInput } = useTranslation();
  const closeSheet = useCloseSheet();
  const [draft, setDraft] = useState(search);
  const priceForm = useForm({
    defaultValues: {
      priceMin: formatPriceInput(search.priceMin),
      priceMax: formatPriceInput(search.priceMax),
    },
  });

  const applyFilters = priceForm.handleSubmit(({ priceMin, priceMax }) => {
    closeSheet();
    onApply({ ...draft, priceMin: parsePriceInput(priceMin), priceMax: parsePriceInput(priceMax) });
  });

  function resetFilters() {
    setDraft({ listingType, query });
    priceForm.reset({ priceMin: '', priceMax: '' });
  }

  return (
    <Sheet
      title={t('discover.filters.title')}
      headerAction={<TextButton label={t('discover.filters.reset')} onPress={resetFilters} />}
      footer={<Button label={t('discover.filters.apply')} onPress={applyFilters} />}
    >
      {listingType !== 'event' && <CategoryFilter search={draft} onChange={setDraft} />}
      <CityFilter search={draft} onChange={setDraft} />
      {(listingType === 'event' || listingType === 'equipment') && (
        <DateFilter search={draft} onChange={setDraft} />
      )}
      {listingType === 'event' ? (
        <OpportunityFilter search={draft} onChange={setDraft} />
      ) : (
        <PriceRangeField
          control={priceForm.control}
          minimumName="priceMin"
          maximumName="priceMax"
          label={t(`discover.filters.price.${listingType}`)}
          limits={API_LIMITS.WorkSearchQuery.priceMax}
        />
      )}
      <SortOrderField search={draft} onChange={setDraft} />
    </Sheet>
  );
}
