import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { renderApp } from '../../../test-support/renderApp';

const KEYBOARD_HEIGHT = 300;

jest.mock('react-native-toast-message', () => jest.fn());

test('toasts are positioned above an open keyboard', async () => {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );

  await renderApp();

  const [{ bottomOffset }] = Toast.mock.lastCall;
  expect(bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
});
