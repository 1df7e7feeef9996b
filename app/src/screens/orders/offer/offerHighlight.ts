import type { OfferResponse, OfferSort } from '../../../api/generated';

/** Returns the criterion by which `offer` beats every other pending offer, if there is one. */
export function findOfferHighlight(
  offer: OfferResponse,
  offers: OfferResponse[],
): OfferSort | undefined {
  const otherOffers = offers.filter(({ id, status }) => status === 'pending' && id !== offer.id);
  if (offer.status !== 'pending' || otherOffers.length === 0) return undefined;
  if (otherOffers.every((other) => offer.price < other.price)) return 'price';
  if (otherOffers.every((other) => getRating(offer) > getRating(other))) return 'rating';
  return undefined;
}

function getRating(offer: OfferResponse): number {
  return offer.performer.rating ?? 0;
}
