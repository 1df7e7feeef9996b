import type { ProfileResponse } from '../../api/generated';
import { StatsCard } from '../../components/primitives/StatsCard';
import { useTranslation } from '../../i18n/useTranslation';

const MAX_STAT_COUNT = 3;
const COUNT_NAMES = [
  'completedProjectCount',
  'completedRentalCount',
  'serviceCount',
  'eventCount',
  'equipmentCount',
] as const;

type UserStats = Pick<ProfileResponse, 'rating' | 'reviewCount'> &
  Partial<Pick<ProfileResponse, (typeof COUNT_NAMES)[number]>>;

/** The rating and the most relevant counts above zero. A user without either gets no card. */
export function ProfileStats({ user }: { user: UserStats }) {
  const { t, formatRating } = useTranslation();
  const countStats = COUNT_NAMES.flatMap((name) => {
    const count = user[name];
    return count ? [{ value: String(count), label: t(`profile.stats.${name}`, { count }) }] : [];
  });
  if (user.rating === null && countStats.length === 0) return null;

  const ratingStat =
    user.rating === null
      ? { value: '–', label: t('profile.stats.noReviews') }
      : {
          value: formatRating(user.rating),
          label: t('profile.stats.reviewCount', { count: user.reviewCount }),
        };
  return <StatsCard stats={[ratingStat, ...countStats].slice(0, MAX_STAT_COUNT)} />;
}
