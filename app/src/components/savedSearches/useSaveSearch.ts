import { randomUUID } from 'expo-crypto';

import type { SavedSearchCreateRequest } from '../../api/generated';
import { useCreateSavedSearchMutation } from '../../api/savedSearches';
import { useTranslation } from '../../i18n/useTranslation';
import { showToast } from '../feedback/toast';

export function useSaveSearch() {
  const { t } = useTranslation();
  const [createSavedSearch] = useCreateSavedSearchMutation();

  return async function saveSearch(criteria: SavedSearchCreateRequest): Promise<void> {
    await createSavedSearch({
      'Idempotency-Key': randomUUID(),
      savedSearchCreateRequest: criteria,
    }).unwrap();
    showToast('success', t('discover.savedSearches.saved'));
  };
}
