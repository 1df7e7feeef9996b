import { randomUUID } from 'node:crypto';

import { buildUser, VIEWER } from './factories';

export function buildReview(fields = {}) {
  return {
    id: randomUUID(),
    author: buildUser(),
    subjectId: VIEWER.id,
    subjectRole: 'performer',
    rating: 5,
    text: 'Calm, quick and everywhere at once.',
    createdAt: Date.UTC(2027, 4, 8),
    publishedAt: Date.UTC(2027, 4, 9),
    isRemoved: false,
    ...fields,
  };
}

export function buildReviewState(fields = {}) {
  return {
    subject: buildUser(),
    canReview: !fields.ownReview,
    deadline: Date.UTC(2027, 4, 20, 18),
    ownReview: null,
    receivedReview: null,
    ...fields,
  };
}
