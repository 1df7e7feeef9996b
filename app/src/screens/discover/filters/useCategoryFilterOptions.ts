import type { ListingType } from '../../../api/generated';
import {
  type Category,
  EQUIPMENT_CATEGORIES,
  useCategoryOptions,
  WORK_CATEGORIES,
} from '../../../components/listings/categories';
import type { Option } from '../../../components/sheets/OptionsSheet';

export function useCategoryFilterOptions(listingType: ListingType): Option<Category>[] {
  const workOptions = useCategoryOptions(WORK_CATEGORIES);
  const equipmentOptions = useCategoryOptions(EQUIPMENT_CATEGORIES);
  return { service: workOptions, order: workOptions, event: [], equipment: equipmentOptions }[
    listingType
  ];
}
