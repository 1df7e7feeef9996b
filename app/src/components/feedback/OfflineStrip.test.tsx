import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../../test-support/renderApp';

test('going offline is announced to screen readers', async () => {
  const { setOnline } = await renderApp();

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You are offline');
});
