import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';

import { useGetEquipmentQuery } from '../../../api/equipment';
import type { EquipmentResponse } from '../../../api/generated';
import { useCityName } from '../../../components/cities/cityNames';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Section } from '../../../components/layout/Section';
import { getCategoryAppearance } from '../../../components/listings/categories';
import {
  ListingDetailLayout,
  ListingDetailState,
} from '../../../components/listings/ListingDetailLayout';
import { useOwnerActions } from '../../../components/listings/useOwnerActions';
import { useShareMenuItem } from '../../../components/listings/useShareMenuItem';
import { CardList } from '../../../components/primitives/Card';
import { Description } from '../../../components/primitives/Description';
import { IconLabel, IconLabelRow } from '../../../components/primitives/IconLabel';
import { StatsCard } from '../../../components/primitives/StatsCard';
import { UserReviewsSection } from '../../../components/reviews/UserReviewsSection';
import { useReportMenuItem } from '../../../components/safety/useSafetyMenuItems';
import { MessageButton } from '../../../components/users/MessageButton';
import { UserRow } from '../../../components/users/UserRow';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAccount } from '../../../store/hooks';
import { useListItemFallback } from '../../../store/useListItemFallback';
import type { RootScreenProps } from '../../routes';
import { getBookableRange, useAvailabilityQuery } from '../availability/availability';
import { AvailabilityCalendar } from '../availability/AvailabilityCalendar';
import { PriceSummary } from '../booking/PriceSummary';
import { DowntimeSection } from '../downtime/DowntimeSection';

export function EquipmentDetailScreen(screenProps: RootScreenProps<'EquipmentDetail'>) {
  const { equipmentId } = screenProps.route.params;
  const equipmentQuery = useListItemFallback(useGetEquipmentQuery({ equipmentId }), equipmentId);

  return (
    <ListingDetailState query={equipmentQuery}>
      {(equipment) => (
        <EquipmentDetails
          equipment={equipment}
          onRefresh={equipmentQuery.refetch}
          {...screenProps}
        />
      )}
    </ListingDetailState>
  );
}

interface EquipmentDetailsProps extends RootScreenProps<'EquipmentDetail'> {
  equipment: EquipmentResponse;
  onRefresh: () => unknown;
}

/** The selected dates live in the route's parameters, which both forms take over. */
function EquipmentDetails({ equipment, onRefresh, route, navigation }: EquipmentDetailsProps) {
  const { t } = useTranslation();
  const isOwner = useAccount().id === equipment.ownerId;
  const availabilityQuery = useAvailabilityQuery(equipment.id);
  const range = getBookableRange(route.params);
  const ownerActions = useOwnerActions(equipment, navigation.goBack);
  const shareItem = useShareMenuItem(equipment.name, `equipment/${equipment.id}`);
  const reportItem = useReportMenuItem('equipment', equipment.id, navigation.goBack);

  const resumeAction = {
    label: t('listings.resume.action'),
    requiresConnection: true,
    onPress: ownerActions.resumeListing,
  };
  const mainAction = isOwner
    ? { label: t('common.edit'), onPress: ownerActions.openEditor }
    : {
        label: t('bookings.request'),
        onPress: () => navigation.navigate('NewBooking', route.params),
      };

  function openDowntimeForm() {
    navigation.setParams({ startDate: undefined, endDate: undefined });
    navigation.navigate('NewDowntime', route.params);
  }

  return (
    <ListingDetailLayout
      listing={equipment}
      menuItems={[
        equipment.active && shareItem,
        ...(isOwner ? ownerActions.menuItems : [reportItem]),
      ]}
      onRefresh={() => Promise.all([onRefresh(), availabilityQuery.refetch()])}
      actions={
        <>
          <PriceSummary
            dailyPrice={equipment.dailyPrice}
            range={isOwner ? null : range}
            quantity={1}
          />
          {(isOwner || equipment.active) && <Button requiresConnection {...mainAction} />}
        </>
      }
    >
      <EquipmentLabels equipment={equipment} />
      {!equipment.active && (
        <Banner
          icon={Pause}
          tone="accent"
          message={t('equipment.paused')}
          action={isOwner ? resumeAction : undefined}
        />
      )}
      <EquipmentTerms equipment={equipment} />
      <Description text={equipment.description} />
      {!isOwner && (
        <CardList>
          <UserRow
            user={equipment.owner}
            action={<MessageButton participantId={equipment.ownerId} context={equipment} />}
          />
        </CardList>
      )}
      <Section title={t('equipment.availability')}>
        <AvailabilityCalendar
          query={availabilityQuery}
          range={range}
          onChange={navigation.setParams}
        />
      </Section>
      {isOwner ? (
        <DowntimeSection equipmentId={equipment.id} onAdd={openDowntimeForm} />
      ) : (
        <UserReviewsSection user={equipment.owner} />
      )}
    </ListingDetailLayout>
  );
}

function EquipmentLabels({ equipment: { city, category } }: { equipment: EquipmentResponse }) {
  const { t } = useTranslation();
  const getCityName = useCityName();
  return (
    <IconLabelRow>
      <IconLabel icon={MapPin} label={getCityName(city)} />
      <IconLabel
        icon={getCategoryAppearance(category).icon}
        label={t(`listings.categories.${category}`)}
      />
    </IconLabelRow>
  );
}

function EquipmentTerms({ equipment }: { equipment: EquipmentResponse }) {
  const { t, formatPrice } = useTranslation();
  const { dailyPrice, deposit, quantity } = equipment;
  return (
    <StatsCard
      stats={[
        { value: formatPrice(dailyPrice), label: t('equipment.dailyPrice') },
        {
          value: deposit > 0 ? formatPrice(deposit) : t('equipment.noDeposit'),
          label: t('equipment.deposit'),
        },
        { value: String(quantity), label: t('equipment.units') },
      ]}
    />
  );
}
