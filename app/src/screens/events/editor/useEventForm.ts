import type { EventCreateRequest, EventResponse } from '../../../api/generated';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { useAccount } from '../../../store/hooks';

export interface EventValues {
  title: string;
  startsAt: number | null;
  endsAt: number | null;
  city: string;
  venue: string;
  description: string;
  /** Holds at most one URL. It has the request's field name, so that it gets the server's error. */
  coverUrl: string[];
  isOpportunity: boolean;
  rolesWanted: string[];
}

export function useEventForm(draftKey: string, event: Partial<EventResponse> = {}) {
  const account = useAccount();
  return useDraftForm<EventValues>({
    draftKey,
    defaultValues: {
      title: event.title ?? '',
      startsAt: event.startsAt ?? null,
      endsAt: event.endsAt ?? null,
      city: event.city ?? account.city,
      venue: event.venue ?? '',
      description: event.description ?? '',
      coverUrl: event.coverUrl ? [event.coverUrl] : [],
      isOpportunity: event.isOpportunity ?? false,
      rolesWanted: event.rolesWanted ?? [],
    },
  });
}

export function buildEventRequest(values: EventValues): EventCreateRequest {
  return {
    ...values,
    // Validation has required both.
    startsAt: values.startsAt!,
    endsAt: values.endsAt!,
    venue: values.venue.trim() || null,
    coverUrl: values.coverUrl[0] ?? null,
    rolesWanted: values.isOpportunity ? values.rolesWanted : [],
  };
}
