import type { UserSummary } from '../../api/generated';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns a function that gives a user's name, or "Deleted user" in the selected language. */
export function useUserName() {
  const { t } = useTranslation();
  return function getUserName(user: Pick<UserSummary, 'displayName' | 'isDeleted'>): string {
    return user.isDeleted ? t('common.user.deleted') : user.displayName;
  };
}
