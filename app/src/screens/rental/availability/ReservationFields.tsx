import { type Control, type FieldPath, useController, useWatch } from 'react-hook-form';

import type { EquipmentResponse } from '../../../api/generated';
import { API_LIMITS } from '../../../api/generatedLimits';
import { type DateRange, includesDate } from '../../../components/calendar/dateRange';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { countDays } from '../../../i18n/calendarDates';
import { useTranslation } from '../../../i18n/useTranslation';
import { parseQuantity, QuantityField } from '../QuantityField';
import { getBookableRange, useAvailabilityQuery, useShortageText } from './availability';
import { AvailabilityCalendar } from './AvailabilityCalendar';

const MAX_RESERVATION_DAY_COUNT = API_LIMITS.BookingResponse.dayCount.maximum;

export interface ReservationValues {
  range: DateRange | null;
  quantity: string;
}

interface ReservationFieldsProps<Values extends ReservationValues> {
  control: Control<Values>;
  equipment: EquipmentResponse;
}

/** The dates and the quantity of a booking or a downtime, checked against the free units. */
export function ReservationFields<Values extends ReservationValues>({
  control,
  equipment,
}: ReservationFieldsProps<Values>) {
  const { t } = useTranslation();
  const getShortageText = useShortageText();
  const availabilityQuery = useAvailabilityQuery(equipment.id);
  const values = useWatch({ control }) as ReservationValues;
  const range = getBookableRange(values.range);
  const dayCount = range ? countDays(range.startDate, range.endDate) : 0;
  const selectedDays =
    availabilityQuery.currentData?.days.filter((day) => range && includesDate(range, day.date)) ??
    [];
  const availableQuantity = Math.min(
    equipment.quantity,
    ...selectedDays.map((day) => day.availableQuantity),
  );

  function validateRange(): string | undefined {
    if (!range) return t('bookings.calendar.required');
    if (dayCount > MAX_RESERVATION_DAY_COUNT)
      return t('bookings.calendar.tooLong', { count: MAX_RESERVATION_DAY_COUNT });
    const shortage = selectedDays.find(
      (day) => day.availableQuantity < parseQuantity(values.quantity),
    );
    return shortage && getShortageText(shortage);
  }

  const {
    field: { ref, onChange },
    formState: { isSubmitted },
  } = useController({
    control,
    name: 'range' as FieldPath<Values>,
    rules: { validate: validateRange },
  });

  return (
    <>
      <FieldFrame
        label={t('bookings.calendar.label')}
        hint={range ? t('bookings.dayCount', { count: dayCount }) : t('bookings.calendar.hint')}
        // A shortage shows at once, without waiting for a submit.
        error={range || isSubmitted ? validateRange() : undefined}
        focusRef={ref}
      >
        <AvailabilityCalendar query={availabilityQuery} range={range} onChange={onChange} />
      </FieldFrame>
      <QuantityField
        control={control}
        name={'quantity' as FieldPath<Values>}
        hint={t(
          selectedDays.length > 0 ? 'bookings.quantity.available' : 'bookings.quantity.inStock',
          { quantity: availableQuantity },
        )}
        maximum={equipment.quantity}
      />
    </>
  );
}

/** Converts validated `values` to the fields of a request. */
export function buildReservationRequest({ range, quantity }: ReservationValues) {
  return { ...getBookableRange(range)!, quantity: parseQuantity(quantity) };
}
