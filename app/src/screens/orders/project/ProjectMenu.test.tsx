import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../../test-support/factories';
import { buildProject } from '../../../../test-support/orderFactories';
import { pressButton, renderApp } from '../../../../test-support/renderApp';

const CALENDAR_FILE = { fileName: 'project.ics', content: 'BEGIN:VCALENDAR' };

async function openProjectMenu(date) {
  const project = buildProject({ client: VIEWER, date });
  const sharedFiles = [];
  await renderApp({
    screenName: 'ProjectDetail',
    params: { projectId: project.id },
    routes: {
      [`GET /projects/${project.id}`]: project,
      [`GET /projects/${project.id}/calendar-file`]: CALENDAR_FILE,
    },
    services: { fileSharer: { shareTextFile: async (file) => sharedFiles.push(file) } },
  });
  await pressButton('More actions');
  return { sharedFiles };
}

test('"Add to calendar" shares the calendar file of a dated project', async () => {
  const { sharedFiles } = await openProjectMenu('2027-06-12');

  await pressButton('Add to calendar');

  expect(sharedFiles).toMatchObject([CALENDAR_FILE]);
});

test('an undated project has no calendar item', async () => {
  await openProjectMenu(null);

  expect(screen.getByText('View offer')).toBeOnTheScreen();
  expect(screen.queryByText('Add to calendar')).toBeNull();
});
