import { screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { fillField, flushUpdates, renderApp } from '../../../test-support/renderApp';

function renderEditor() {
  return renderApp({ screenName: 'EditProfile' });
}

async function refetchAccount({ server, setOnline }, fields) {
  server.routes['GET /me'] = { ...VIEWER, ...fields };
  await setOnline(false);
  await setOnline(true);
  await flushUpdates();
}

test('an unedited form takes refetched values', async () => {
  const app = await renderEditor();

  await refetchAccount(app, { bio: 'From another device' });

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('From another device');
});

test('refetched values are not stored as a draft', async () => {
  const app = await renderEditor();

  await refetchAccount(app, { bio: 'From another device', displayName: 'Maria K.' });

  expect(app.store.getState().drafts.byKey).toEqual({});
});

test('refetched values do not replace typed text', async () => {
  const app = await renderEditor();
  await fillField('Bio', 'Typed here');

  await refetchAccount(app, { bio: 'From another device' });

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Typed here');
});

test('undoing every edit discards the draft', async () => {
  const { store } = await renderEditor();
  await fillField('Bio', 'Typed here');

  await fillField('Bio', '');

  expect(store.getState().drafts.byKey).toEqual({});
});
