import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { pressButton, renderApp } from '../../../test-support/renderApp';
import { showToast } from '../feedback/toast';

async function openLanguageSheet() {
  await renderApp({ screenName: 'Settings' });
  await pressButton(/^Language/);
}

test('the title of an opened sheet is announced to screen readers', async () => {
  await openLanguageSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Language');
});

test('the hardware back button closes the sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLanguageSheet();
  const [, newestListener] = addBackListener.mock.lastCall;

  await act(() => void newestListener());

  expect(screen.queryByRole('radio', { name: 'English' })).not.toBeOnTheScreen();
});

test('opening a sheet hides the current toast', async () => {
  await renderApp({ screenName: 'Settings' });
  await act(() => showToast('success', 'Changes saved'));
  await screen.findByText('Changes saved');

  await pressButton(/^Language/);

  expect(screen.queryByText('Changes saved')).not.toBeOnTheScreen();
});
