import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';
import { languageSelected } from '../../store/preferences';

test('a price shows as it was typed', async () => {
  await renderApp({ screenName: 'NewService' });

  await fillField('Price', '1,500.5');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,500.5');
});

test('a price grouped in English stays valid in Ukrainian', async () => {
  const { store } = await renderApp({ screenName: 'NewService' });
  await fillField('Price', '1,500');
  await act(() => store.dispatch(languageSelected('uk')));

  await pressButton('Опублікувати');

  expect(screen.queryByText(/Введіть суму/)).not.toBeOnTheScreen();
});
