import { useWatch } from 'react-hook-form';

import { useCreateBookingMutation } from '../../../api/bookings';
import { useGetEquipmentQuery } from '../../../api/equipment';
import type { EquipmentResponse } from '../../../api/generated';
import { Button } from '../../../components/controls/Button';
import { QueryState } from '../../../components/feedback/QueryState';
import { showToast } from '../../../components/feedback/toast';
import { FormContent, FormSkeleton } from '../../../components/forms/FormContent';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/primitives/Text';
import { countDays } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import type { RootScreenProps } from '../../routes';
import { getBookableRange } from '../availability/availability';
import {
  buildReservationRequest,
  ReservationFields,
  type ReservationValues,
} from '../availability/ReservationFields';
import { parseQuantity } from '../QuantityField';
import { calculateTotal, PriceBreakdown } from './PriceBreakdown';
import { PriceSummary } from './PriceSummary';

export function NewBookingScreen(screenProps: RootScreenProps<'NewBooking'>) {
  const { t } = useTranslation();
  const equipmentQuery = useGetEquipmentQuery({
    equipmentId: screenProps.route.params.equipmentId,
  });

  return (
    <Screen title={t('bookings.requestTitle')} isModal>
      <QueryState query={equipmentQuery} skeleton={<FormSkeleton />}>
        {(equipment) => <BookingForm equipment={equipment} {...screenProps} />}
      </QueryState>
    </Screen>
  );
}

type BookingFormProps = RootScreenProps<'NewBooking'> & { equipment: EquipmentResponse };

function BookingForm({ equipment, route, navigation }: BookingFormProps) {
  const { startDate = '', endDate = '', eventId } = route.params;
  const { t } = useTranslation();
  const [createBooking] = useCreateBookingMutation();
  const form = useDraftForm<ReservationValues>({
    // With the dates in the key, an older draft cannot replace the dates that were just chosen.
    draftKey: `booking:${equipment.id}:${startDate}:${endDate}`,
    defaultValues: { range: getBookableRange(route.params), quantity: '1' },
  });
  const range = getBookableRange(useWatch({ control: form.control, name: 'range' }));
  const quantity = parseQuantity(useWatch({ control: form.control, name: 'quantity' }));
  const dayCount = range ? countDays(range.startDate, range.endDate) : 0;
  const terms = {
    dailyPrice: equipment.dailyPrice,
    deposit: equipment.deposit,
    quantity,
    dayCount,
  };
  const total = calculateTotal(terms);

  const submitRequest = form.createSubmitHandler(async (values, idempotencyKey) => {
    const booking = await createBooking({
      equipmentId: equipment.id,
      'Idempotency-Key': idempotencyKey,
      bookingCreateRequest: { ...buildReservationRequest(values), expectedTotal: total, eventId },
    }).unwrap();
    showToast('success', t('bookings.requestSent'));
    navigation.replace('BookingDetail', { bookingId: booking.id });
  });

  return (
    <FormContent
      form={form}
      actions={
        <>
          <PriceSummary dailyPrice={equipment.dailyPrice} range={range} quantity={quantity} />
          <Button label={t('bookings.request')} requiresConnection onPress={submitRequest} />
        </>
      }
    >
      <ReservationFields control={form.control} equipment={equipment} />
      {total > 0 && <PriceBreakdown terms={terms} />}
      <Text variant="caption" color="textMuted" align="center">
        {t('common.noPayment')}
      </Text>
    </FormContent>
  );
}
