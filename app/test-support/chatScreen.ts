import { screen } from '@testing-library/react-native';

import { advanceTime, createFakeChatServer } from './fakeChatServer';
import { fillField, pressButton } from './renderApp';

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

/** Returns the texts of the mounted message bubbles, in the order of their cells. */
export function getMessageTexts() {
  return screen.queryAllByRole('article').map((bubble) => bubble.props.accessibilityLabel.split(' · ')[0]);
}

/** Unmounts the app once its state is stored, so that the next render is a restart. */
export async function quitApp() {
  await advanceTime(1000);
  await screen.unmount();
}
