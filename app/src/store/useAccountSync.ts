import { useEffect } from 'react';

import { useGetAccountQuery, useUpdateAccountMutation } from '../api/account';
import { useListCitiesQuery } from '../api/cities';
import { useAccount, useAppSelector, useIsOnline } from './hooks';

/** Keeps the account and the city table current, and tells the server the selected language. */
export function useAccountSync(): void {
  const accountLanguage = useAccount().language;
  const language = useAppSelector((state) => state.preferences.language);
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();
  useGetAccountQuery();
  useListCitiesQuery();

  useEffect(() => {
    if (isOnline && accountLanguage !== language)
      void updateAccount({ accountUpdateRequest: { language } });
  }, [accountLanguage, isOnline, language, updateAccount]);
}
