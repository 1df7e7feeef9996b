import { screen } from '@testing-library/react-native';

import { buildPage, VIEWER } from '../../../test-support/factories';
import { buildProject } from '../../../test-support/orderFactories';
import { fillField, pressButton, pressElement, renderApp } from '../../../test-support/renderApp';
import { buildReviewState } from '../../../test-support/reviewFactories';

function renderForm(engagementType, path) {
  return renderApp({
    screenName: 'NewReview',
    params: { engagementType, engagementId: 'id' },
    routes: { [`GET ${path}`]: buildReviewState() },
  });
}

test.each([
  ['project', '/projects/id/reviews'],
  ['booking', '/bookings/id/reviews'],
])('the review of a %s is sent to %s', async (engagementType, path) => {
  const { server } = await renderForm(engagementType, path);
  await pressElement('radio', '4 stars');
  await fillField('Tell others more', 'On time and friendly');

  await pressButton('Send review');

  expect(server.getRequests(`POST ${path}`)[0].body).toEqual({
    rating: 4,
    text: 'On time and friendly',
  });
});

test('a review without stars gets an inline error', async () => {
  await renderForm('project', '/projects/id/reviews');

  await pressButton('Send review');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('the card of a project with a pending review opens the form', async () => {
  const project = buildProject({ client: VIEWER, status: 'completed' });
  await renderApp({
    screenName: 'Home',
    params: { screen: 'Activity' },
    routes: {
      'GET /me/projects': buildPage([project]),
      'GET /me/pending-reviews': buildPage([{ engagementId: project.id }]),
      [`GET /projects/${project.id}/reviews`]: buildReviewState(),
    },
  });
  await pressElement('tab', 'Projects');

  await pressButton('Leave a review');

  expect(screen.getByRole('button', { name: 'Send review' })).toBeOnTheScreen();
});
