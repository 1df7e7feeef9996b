import { screen, within } from '@testing-library/react-native';

import {
  getMessageTexts,
  quitApp,
  renderConversation,
  sendText,
} from '../../../test-support/chatScreen';
import { fillField } from '../../../test-support/renderApp';

test('the input and its button are in the view that avoids the keyboard', async () => {
  await renderConversation();

  const view = within(screen.getByTestId('keyboard-avoiding-view'));

  expect(view.getByLabelText('Message')).toBeOnTheScreen();
  expect(view.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { chat, conversation } = await renderConversation();
  await fillField('Message', 'Half a thought');

  await quitApp();
  await chat.openConversation(conversation);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('blank text is not sent', async () => {
  await renderConversation();

  await sendText(' \n ');

  expect(getMessageTexts()).toEqual([]);
});

test('text over the limit stays in the input with an error', async () => {
  await renderConversation();

  await sendText('я'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('я'.repeat(2001));
});

test('an emoji counts as one character', async () => {
  const { conversation } = await renderConversation();

  await sendText('🎉'.repeat(2000));

  expect(conversation.messages).toHaveLength(1);
});
