import { screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../test-support/factories';
import { buildEquipment } from '../../../test-support/listingFactories';
import { pressButton, renderApp } from '../../../test-support/renderApp';
import { buildEquipmentRoutes } from '../../../test-support/rentalFactories';
import { buildReview } from '../../../test-support/reviewFactories';

const SUBJECT = buildUser({ rating: 5, reviewCount: 3 });
const LIST_ROUTE = `GET /users/${SUBJECT.id}/reviews`;

function renderList(reviews) {
  return renderApp({
    screenName: 'UserReviews',
    params: { userId: SUBJECT.id },
    routes: { [`GET /users/${SUBJECT.id}`]: SUBJECT, [LIST_ROUTE]: buildPage(reviews) },
  });
}

test('the list starts with the average rating', async () => {
  await renderList([buildReview()]);

  expect(await screen.findByText('5.0')).toBeOnTheScreen();
});

test('a review shows its rating', async () => {
  await renderList([buildReview({ rating: 3 })]);

  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
});

test('a review shows its publication date, by which the list is sorted', async () => {
  await renderList([buildReview({ publishedAt: Date.UTC(2027, 4, 9, 18) })]);

  expect(await screen.findByText('Client · May 9, 2027')).toBeOnTheScreen();
});

test('a deleted author reads "Deleted user"', async () => {
  await renderList([buildReview({ author: buildUser({ isDeleted: true }) })]);

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('an empty list says that there are no reviews', async () => {
  await renderList([]);

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('a review can be reported', async () => {
  const review = buildReview();
  const { server } = await renderList([review]);
  await pressButton('More actions');
  await pressButton('Report');
  await pressButton('Spam');

  await pressButton('Report');

  expect(server.getRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'review',
    targetId: review.id,
  });
});

describe('the reviews section of a listing', () => {
  function renderSection(owner = SUBJECT) {
    const equipment = buildEquipment({ owner });
    const reviews = ['Newest', 'Older', 'Oldest'].map((text) => buildReview({ text }));
    return renderApp({
      screenName: 'EquipmentDetail',
      params: { equipmentId: equipment.id },
      routes: { ...buildEquipmentRoutes(equipment), [LIST_ROUTE]: buildPage(reviews) },
    });
  }

  test('shows only the two newest reviews', async () => {
    await renderSection();

    expect(await screen.findByText('Older')).toBeOnTheScreen();
    expect(screen.queryByText('Oldest')).not.toBeOnTheScreen();
  });

  test('has no link to the full list if it shows every review', async () => {
    await renderSection({ ...SUBJECT, reviewCount: 2 });

    expect(await screen.findByText('Older')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'All 2' })).not.toBeOnTheScreen();
  });

  test('opens the full list', async () => {
    await renderSection();

    await pressButton('All 3');

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });
});
