import MapPin from 'lucide-react-native/icons/map-pin';
import type { PropsWithChildren } from 'react';

import type { ServiceResponse, UserSummary } from '../../api/generated';
import { useCityName } from '../../components/cities/cityNames';
import { ActionBarSummary } from '../../components/layout/ActionBar';
import { getCategoryAppearance } from '../../components/listings/categories';
import { Description } from '../../components/primitives/Description';
import { IconLabel, IconLabelRow } from '../../components/primitives/IconLabel';
import { UserReviewsSection } from '../../components/reviews/UserReviewsSection';
import { Rating } from '../../components/users/Rating';
import { UserRow } from '../../components/users/UserRow';
import { useTranslation } from '../../i18n/useTranslation';

/** The details of `service`, with `children` above its description. */
export function ServiceSummary({
  service,
  children,
}: PropsWithChildren<{ service: ServiceResponse }>) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  return (
    <>
      <IconLabelRow>
        {service.owner.rating !== null && <Rating user={service.owner} />}
        <IconLabel icon={MapPin} label={getCityName(service.city)} />
        <IconLabel
          icon={getCategoryAppearance(service.category).icon}
          label={t(`listings.categories.${service.category}`)}
        />
      </IconLabelRow>
      {children}
      <Description text={service.description} />
      <UserReviewsSection user={service.owner} />
    </>
  );
}

export function PerformerRow({ performer }: { performer: UserSummary }) {
  const { t } = useTranslation();
  const count = performer.completedProjectCount;
  const year = new Date(performer.createdAt).getFullYear();
  return (
    <UserRow
      user={performer}
      caption={
        count > 0 ? t('services.experience', { count, year }) : t('services.memberSince', { year })
      }
    />
  );
}

export function ServicePrice({ service: { price, priceUnit } }: { service: ServiceResponse }) {
  const { t, formatPrice } = useTranslation();
  if (price === 0) return <ActionBarSummary value={t('listings.negotiablePrice')} />;
  return <ActionBarSummary value={formatPrice(price)} caption={t(`services.units.${priceUnit}`)} />;
}
