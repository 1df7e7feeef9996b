import { callApi, createUser, signInByApi } from '../support/api';
import { createRentalParties, createReturnedBooking } from '../support/rental';
import { pressButton } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

const REVIEWS_BY_AUTHOR = {
  renter: { rating: 4, text: 'It rained for two nights and we stayed dry. One peg was bent.' },
  owner: { rating: 5, text: 'Back on time, clean and neatly packed.' },
};

async function openReturnedBooking({ openApp }, authors = []) {
  const parties = await createRentalParties();
  const path = `bookings/${(await createReturnedBooking(parties)).id}`;
  for (const author of authors) {
    await callApi(parties[author], `POST /${path}/reviews`, REVIEWS_BY_AUTHOR[author]);
  }
  return openApp({ user: parties.renter, path });
}

async function createReviewedRental(renterText) {
  const parties = await createRentalParties();
  const route = `POST /bookings/${(await createReturnedBooking(parties)).id}/reviews`;
  await callApi(parties.renter, route, { rating: 2, text: renterText });
  await callApi(parties.owner, route, REVIEWS_BY_AUTHOR.owner);
  return parties;
}

async function openForm(context) {
  const page = await openReturnedBooking(context);
  await pressButton(page, context.t('reviews.leave'));
  return page;
}

async function openUserReviews({ openApp }, subject) {
  return openApp({ user: await createUser(), path: `users/${subject.id}/reviews` });
}

captureScreen('review-invitation', openReturnedBooking);
captureScreen('review-unpublished', (context) => openReturnedBooking(context, ['renter']));
captureState('review-published', (context) => openReturnedBooking(context, ['renter', 'owner']));

captureScreen('review-form', async (context) => {
  const page = await openForm(context);
  await page.getByRole('radio', { name: '4' }).click();
  return page;
});

captureState('review-form-invalid', async (context) => {
  const page = await openForm(context);
  await pressButton(page, 'Send review');
  return page;
});

captureQueryScreen('reviews', async (context) =>
  openUserReviews(context, await signInByApi('rental@example.com')),
);
captureState('reviews-empty', async (context) => openUserReviews(context, await createUser()));

captureState('reviews-longest-text', async (context) => {
  const { owner } = await createReviewedRental('Довгий відгук. '.repeat(66));
  return openUserReviews(context, owner);
});

captureState('reviews-deleted-user', async (context) => {
  const { owner, renter } = await createReviewedRental('');
  await callApi(renter, 'DELETE /me');
  return openUserReviews(context, owner);
});
