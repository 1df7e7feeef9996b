import { openURL } from 'expo-linking';

import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';

export function useOpenLegalPage() {
  const { language } = useTranslation();
  const { apiUrl } = useServices();
  return function openLegalPage(page: 'terms' | 'privacy' | 'support'): void {
    void openURL(`${apiUrl}/legal/${page}?language=${language}`);
  };
}
