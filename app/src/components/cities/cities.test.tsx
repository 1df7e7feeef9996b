import { fireEvent, screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../test-support/fakeServer';
import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';

async function submitCitySearch(text) {
  await renderApp({ screenName: 'EditProfile' });
  await pressButton('City: Kyiv');
  await fillField('City or village', text);
  await fireEvent(screen.getByLabelText('City or village'), 'submitEditing');
}

test('a city has its English name before the city table has loaded', async () => {
  await renderApp({ routes: { 'GET /cities': NETWORK_FAILURE } });

  expect(screen.getByRole('button', { name: 'Kyiv' })).toBeOnTheScreen();
});

test('the return key selects the first match', async () => {
  await submitCitySearch('lv');

  expect(screen.getByRole('button', { name: 'City: Lviv' })).toBeOnTheScreen();
});

test('the return key selects nothing while the search is empty', async () => {
  await submitCitySearch('');

  expect(screen.getByLabelText('City or village')).toBeOnTheScreen();
});
