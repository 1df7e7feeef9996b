import Star from 'lucide-react-native/icons/star';

import { useTranslation } from '../../i18n/useTranslation';
import { EmptyState } from '../feedback/EmptyState';

export function NoReviews({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Star}
      title={t('reviews.empty.title')}
      message={t('reviews.empty.message')}
      isCompact={isCompact}
    />
  );
}
