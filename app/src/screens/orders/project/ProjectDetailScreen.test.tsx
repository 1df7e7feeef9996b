import { screen } from '@testing-library/react-native';

import { buildUser, VIEWER } from '../../../../test-support/factories';
import { buildOrder, buildProject } from '../../../../test-support/orderFactories';
import { fillField, pressButton, renderApp } from '../../../../test-support/renderApp';

function renderProject(project) {
  return renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: project.id },
    routes: { [`GET /projects/${project.id}`]: project },
  });
}

test.each([
  ['performer', 'active', 'Mark done', 'mark-done'],
  ['client', 'done_pending', 'Not done yet', 'reopen'],
])('the %s of a project in status %s can press "%s"', async (party, status, buttonName, action) => {
  const project = buildProject({ [party]: VIEWER, status });
  const { server } = await renderProject(project);

  await pressButton(buttonName);

  expect(server.getRequests(`POST /projects/${project.id}/${action}`)).toHaveLength(1);
});

test.each([
  ['client', 'Waiting for you'],
  ['performer', 'Waiting for the client'],
])('the %s reads done_pending as "%s"', async (party, expectedStatus) => {
  await renderProject(buildProject({ [party]: VIEWER, status: 'done_pending' }));

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('cancelling sends the reason', async () => {
  const project = buildProject({ client: VIEWER });
  const { server } = await renderProject(project);

  await pressButton('More actions');
  await pressButton('Cancel project');
  await fillField('Reason', 'The wedding is postponed');
  await pressButton('Cancel project');

  expect(server.getRequests(`POST /projects/${project.id}/cancel`)[0].body).toEqual({
    reason: 'The wedding is postponed',
  });
});

test('a cancelled project leads its client to the order', async () => {
  const project = buildProject({ client: VIEWER, status: 'cancelled' });
  const { server } = await renderProject(project);
  server.routes[`GET /orders/${project.orderId}`] = buildOrder({ description: 'Sixty guests' });

  await pressButton('View order');

  expect(await screen.findByText('Sixty guests')).toBeOnTheScreen();
});

test('a deleted party cannot be messaged', async () => {
  await renderProject(buildProject({ client: VIEWER, performer: buildUser({ isDeleted: true }) }));

  await screen.findByText('Deleted user');

  expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
});
