import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test-support/renderApp';

test('a screen that fails to render offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedProject = { id: 'project' };

  await renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: 'project' },
    routes: { 'GET /projects/project': malformedProject },
  });

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
