import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildProject } from '../../../test-support/orderFactories';
import { renderApp } from '../../../test-support/renderApp';
import { buildReview, buildReviewState } from '../../../test-support/reviewFactories';

function renderCompletedProject(stateFields) {
  const project = buildProject({ client: VIEWER, status: 'completed' });
  return renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: project.id },
    routes: {
      [`GET /projects/${project.id}`]: project,
      [`GET /projects/${project.id}/reviews`]: buildReviewState(stateFields),
    },
  });
}

test.each([
  ['the deadline of an unwritten review', {}, 'You can leave a review until May 20, 2027.'],
  [
    'a missed deadline',
    { canReview: false, deadline: Date.UTC(2027, 4, 1, 18) },
    /ended on May 1, 2027/,
  ],
  [
    'when an own review will be published',
    { ownReview: buildReview({ author: VIEWER, publishedAt: null }) },
    /or on May 20, 2027/,
  ],
  [
    'the removal of an own review',
    { ownReview: buildReview({ author: VIEWER, isRemoved: true }) },
    'A moderator removed this review.',
  ],
  [
    'the received review',
    { canReview: false, receivedReview: buildReview({ text: 'A clear brief' }) },
    'A clear brief',
  ],
])('a completed project shows %s', async (_title, stateFields, expectedText) => {
  await renderCompletedProject(stateFields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a second review is not offered', async () => {
  await renderCompletedProject({ ownReview: buildReview({ author: VIEWER, text: 'Great work' }) });

  await screen.findByText('Great work');

  expect(screen.queryByText('Leave a review')).not.toBeOnTheScreen();
});
