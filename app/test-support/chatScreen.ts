import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, createFakeChatServer } from './fakeChatServer';
import { fillField, pressButton } from './renderApp';
import { flushStorage } from './testDevice';

/** Renders a conversation with `fields` on a new chat server. */
export async function renderConversation(fields = {}, appOptions = {}) {
  const chat = createFakeChatServer();
  const conversation = chat.createConversation(fields);
  return { chat, conversation, ...(await chat.openConversation(conversation, appOptions)) };
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function scrollToTop() {
  await fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 400, height: 5000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

function getCellOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);
}

/** Returns the texts of the mounted messages from top to bottom; recycling reorders the tree. */
export function getMessageTexts() {
  return screen
    .queryAllByRole('article')
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((bubble) => bubble.props.accessibilityLabel.split(' · ')[0]);
}

/** Unmounts the app once its state is stored, so that the next render is a restart. */
export async function quitApp() {
  await screen.unmount();
  await flushStorage();
}
