import { act, screen, userEvent } from '@testing-library/react-native';

import {
  getMessageTexts,
  quitApp,
  renderConversation,
  sendText,
} from '../../../test-support/chatScreen';
import { VIEWER } from '../../../test-support/factories';
import { advanceTime } from '../../../test-support/fakeChatServer';
import { NETWORK_FAILURE } from '../../../test-support/fakeServer';
import { createPhotoService, pickFromLibrary } from '../../../test-support/photos';
import { pressButton } from '../../../test-support/renderApp';
import { baseApi } from '../../api/baseApi';
import { eraseLocalData } from '../../store/session';

/** Sends "Hello" to a server that answers the first attempt with `handleFirstAttempt`. */
async function sendFirstAttempt(handleFirstAttempt = () => undefined) {
  const app = await renderConversation();
  const { handlers } = app.chat.socket;
  const storeMessage = handlers['message:send'];
  handlers['message:send'] = (request) => handleFirstAttempt(request, storeMessage);
  await sendText('Hello');
  handlers['message:send'] = storeMessage;
  return app;
}

function storeWithoutAcknowledgement(request, storeMessage) {
  storeMessage(request);
}

describe('sending', () => {
  test('a message shows before its acknowledgement', async () => {
    await sendFirstAttempt();

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Sending$/);
  });

  test('an acknowledged message is marked as sent', async () => {
    await renderConversation();

    await sendText('Hello');

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Sent$/);
  });

  test('the echo of an own message adds no second row', async () => {
    const { conversation, receiveSocketEvent } = await sendFirstAttempt(
      storeWithoutAcknowledgement,
    );

    await receiveSocketEvent('message:new', conversation.messages[0]);
    await advanceTime(5000);

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Sent$/);
  });

  test.each([
    [4000, 0],
    [5000, 1],
  ])(
    'after %i ms without an acknowledgement, %i Retry buttons show',
    async (milliseconds, expectedCount) => {
      await sendFirstAttempt();

      await advanceTime(milliseconds);

      expect(screen.queryAllByRole('button', { name: 'Retry' })).toHaveLength(expectedCount);
    },
  );

  test('Retry after a lost acknowledgement leaves one message', async () => {
    const { conversation } = await sendFirstAttempt(storeWithoutAcknowledgement);
    await advanceTime(5000);

    await pressButton('Retry');

    expect(conversation.messages).toHaveLength(1);
    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Sent$/);
  });

  test('the same text typed again is a second message', async () => {
    await renderConversation();

    await sendText('Hello');
    await sendText('Hello');

    expect(getMessageTexts()).toEqual(['Hello', 'Hello']);
  });

  test('a refused message stays, and the reason shows', async () => {
    await sendFirstAttempt(() => ({
      error: { code: 'rate_limited', message: 'Too many messages.' },
    }));

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Not sent$/);
    expect(screen.getByText('Too many messages.')).toBeOnTheScreen();
  });

  test('a failed message can be deleted', async () => {
    await sendFirstAttempt();
    await advanceTime(5000);

    await userEvent.longPress(screen.getByText('Hello'));
    await pressButton('Delete');

    expect(getMessageTexts()).toEqual([]);
  });

  test('a device clock that is 10 minutes slow does not change the order', async () => {
    const { chat, conversation } = await renderConversation();
    await chat.deliverMessage(conversation, { text: 'Question', sentAt: Date.now() + 600_000 });

    await sendText('Answer');

    expect(getMessageTexts()).toEqual(['Question', 'Answer']);
  });

  test('a message from the user’s other device shows as their own', async () => {
    const { chat, conversation } = await renderConversation();

    await chat.deliverMessage(conversation, { senderId: VIEWER.id });

    expect(screen.getByRole('article')).toHaveAccessibleName(/Sent$/);
  });
});

describe('an unsent message', () => {
  const refuseToken = () => ({ error: { code: 'unauthenticated', message: 'Sign in again.' } });

  test('can be retried after a restart', async () => {
    const { chat, conversation } = await sendFirstAttempt();
    await quitApp();
    await chat.openConversation(conversation);

    await pressButton('Retry');

    expect(conversation.messages).toMatchObject([{ text: 'Hello' }]);
  });

  test('is resolved after a restart if the server had stored it', async () => {
    const { chat, conversation } = await sendFirstAttempt(storeWithoutAcknowledgement);

    await quitApp();
    await chat.openConversation(conversation);

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Sent$/);
  });

  test('survives an expired session for the same user', async () => {
    const { chat, conversation } = await sendFirstAttempt(refuseToken);

    await quitApp();
    await chat.openConversation(conversation);

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Hello.*Not sent$/);
  });

  test('is erased when another user signs in after an expired session', async () => {
    const { chat, conversation } = await sendFirstAttempt(refuseToken);

    await quitApp();
    await chat.openConversation(conversation, { account: { ...VIEWER, id: 'other-user' } });

    expect(getMessageTexts()).toEqual([]);
  });

  test('is erased on sign-out', async () => {
    const { store } = await sendFirstAttempt();

    await act(() => store.dispatch(eraseLocalData()));
    await advanceTime(5000);

    expect(store.getState().unsentMessages.messages).toEqual([]);
  });
});

describe('catch-up', () => {
  async function renderWithMissedMessages(missedCount) {
    const app = await renderConversation({ messageCount: 1 });
    app.chat.storeMessages(app.conversation, missedCount);
    return app;
  }

  test('a reconnection shows the missed message', async () => {
    const { chat } = await renderWithMissedMessages(1);

    await chat.reconnectSocket();

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
  });

  test('a long absence is fetched page by page with `after`', async () => {
    const { chat, conversation, server } = await renderWithMissedMessages(120);

    await chat.reconnectSocket();

    const requests = server.getRequests(`GET /conversations/${conversation.id}/messages`);
    expect(requests.flatMap(({ params }) => params.after ?? [])).toEqual([1, 51, 101]);
  });

  test('a sequence gap is filled', async () => {
    const { chat, conversation } = await renderWithMissedMessages(1);

    await chat.deliverMessage(conversation);

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  test('returning to the foreground shows the missed message', async () => {
    const { store } = await renderWithMissedMessages(1);

    await act(() => store.dispatch(baseApi.internalActions.onFocus()));
    await advanceTime();

    expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
  });
});

describe('photos', () => {
  async function renderPhotoConversation(photoServiceOverrides = {}) {
    const photoService = createPhotoService(photoServiceOverrides);
    const { chat, conversation, server } = await renderConversation(
      {},
      { services: { photoService } },
    );
    const handleUpload = jest.fn(({ body }) =>
      chat.storeMessage(conversation, {
        senderId: VIEWER.id,
        clientMessageId: body.get('clientMessageId'),
        text: '',
        photoUrl: 'http://api.test/messages/1/photo',
      }),
    );
    server.routes[`POST /conversations/${conversation.id}/photos`] = handleUpload;
    return { handleUpload };
  }

  test('a chosen photo is sent', async () => {
    await renderPhotoConversation();

    await pickFromLibrary('Send a photo');

    expect(screen.getByRole('button', { name: /^Photo/ })).toHaveAccessibleName(/Sent$/);
  });

  test('a failed upload can be retried', async () => {
    const { handleUpload } = await renderPhotoConversation();
    handleUpload.mockReturnValueOnce(NETWORK_FAILURE);
    await pickFromLibrary('Send a photo');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Photo/ })).toHaveAccessibleName(/Sent$/);
  });

  test('an unreadable file is explained', async () => {
    await renderPhotoConversation({
      compressPhoto: () => Promise.reject(new Error('No such file')),
    });

    await pickFromLibrary('Send a photo');

    expect(screen.getByText('Could not read this photo. Choose it again.')).toBeOnTheScreen();
  });
});
