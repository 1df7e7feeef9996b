import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButton, pressElement, renderApp } from '../../../test-support/renderApp';

jest.mock('expo-linking');

function renderHelp() {
  return renderApp({
    screenName: 'Help',
    routes: { 'GET /support': { email: 'help@example.com' } },
  });
}

test.each([
  ['Support page', 'support'],
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacy'],
])('"%s" opens its page in the selected language', async (label, pageName) => {
  await renderHelp();

  await pressElement('link', label);

  expect(openURL).toHaveBeenLastCalledWith(`http://api.test/legal/${pageName}?language=en`);
});

test('"Write to us" starts an email to the support address', async () => {
  await renderHelp();

  await pressButton('Write to us');

  expect(openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
});

test('"Write to us" copies the address on a phone without a mail app', async () => {
  openURL.mockRejectedValueOnce(new Error('No application handles mailto'));
  await renderHelp();

  await pressButton('Write to us');

  expect(await screen.findByText(/Address copied/)).toBeOnTheScreen();
});
