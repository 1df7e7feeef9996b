import { act, screen } from '@testing-library/react-native';

import { getMessageTexts, renderConversation, sendText } from '../../../test-support/chatScreen';
import { advanceTime, createFakeChatServer } from '../../../test-support/fakeChatServer';
import { pressButton, pressTabBarItem } from '../../../test-support/renderApp';
import { baseApi } from '../../api/baseApi';

test('sending shows the toast and keeps the text', async () => {
  const { setOnline } = await renderConversation();
  await setOnline(false);

  await sendText('Hello');

  expect(screen.getByText('You are offline. Connect to do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('a closed conversation stays readable after returning to the foreground', async () => {
  const { setOnline, store } = await renderConversation({ messageCount: 2 });
  await pressButton('Back');
  await setOnline(false);
  await act(() => store.dispatch(baseApi.internalActions.onFocus()));

  await pressTabBarItem('Messages');
  await pressButton(/^Olena K\./);

  expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
});

describe('a conversation that was never opened', () => {
  async function openUncachedConversation() {
    const chat = createFakeChatServer();
    chat.createConversation({ messageCount: 2 });
    const app = await chat.openList();
    await app.setOnline(false);
    await pressButton(/^Olena K\./);
    return app;
  }

  test('shows its last message', async () => {
    await openUncachedConversation();

    expect(getMessageTexts()).toEqual(['Message 2']);
  });

  test('loads once the device is online', async () => {
    const { setOnline } = await openUncachedConversation();

    await setOnline(true);
    await advanceTime();

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
  });
});
