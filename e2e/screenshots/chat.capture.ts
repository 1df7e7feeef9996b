import { callApi, createUser, signInByApi } from '../support/api';
import { createConversation, sendMessages } from '../support/chat';
import { createOrder } from '../support/orders';
import { findButton, findField, findText, pressButton } from '../support/screen';
import { captureQueryScreen, captureScreen, captureState } from './captureScreen';

async function createChat({ displayName = 'Olena K.', title = 'Photographer for a wedding' } = {}) {
  const user = await createUser({ displayName: 'Maria H.' });
  const participant = await createUser({ displayName });
  const order = await createOrder(user, { title, city: 'Uzhhorod' });
  const conversation = await createConversation(participant, user, order);
  await sendMessages(participant, conversation, [
    'Hello! I am free on June 12. Where is the ceremony?',
  ]);
  await sendMessages(user, conversation, ['In Podil at 14:00, then dinner by the river.']);
  await sendMessages(participant, conversation, [
    'Lovely light there. Here is a similar day: example.com/podil',
  ]);
  await sendMessages(user, conversation, ['That works for us.']);
  return { user, participant, conversation, path: `conversations/${conversation.id}` };
}

/** Opens a conversation after `prepareChat` has changed it through the API. */
async function openChat({ openApp }, prepareChat = async (_chat) => {}) {
  const chat = await createChat();
  await prepareChat(chat);
  return openApp({ user: chat.user, path: chat.path });
}

async function createChatWithLongestText() {
  const chat = await createChat({
    displayName: 'Олександра-Вікторія Константинопольська-Задніпровс',
    title: 'Фотограф і відеооператор на весілля з виїзною церемонією та вечерею біля річки',
  });
  await sendMessages(chat.participant, chat.conversation, [
    `https://example.com/${'album'.repeat(30)}`,
  ]);
  return chat;
}

captureQueryScreen('messages', async ({ openApp }) =>
  openApp({ user: await signInByApi('client@example.com'), path: 'messages' }),
);

captureScreen('messages-empty', async ({ openApp }) =>
  openApp({ user: await createUser(), path: 'messages' }),
);

captureScreen('messages-longest-text', async ({ openApp }) => {
  const { user } = await createChatWithLongestText();
  const deletedUser = await createUser();
  await sendMessages(deletedUser, await createConversation(deletedUser, user), [
    'All the best with the move.',
  ]);
  await callApi(deletedUser, 'DELETE /me');
  return openApp({ user, path: 'messages', pushPermission: 'denied' });
});

captureQueryScreen('conversation', async ({ openApp }) => {
  const user = await signInByApi('client@example.com');
  const performer = await signInByApi('performer@example.com');
  const { items } = await callApi(user, 'GET /conversations');
  const conversation = items.find(({ participant }) => participant.id === performer.id);
  const page = await openApp({ user, path: `conversations/${conversation.id}` });
  await page.locator('img[src^="blob:"]').waitFor();
  return page;
});

captureScreen('conversation-failed-send', async ({ openApp, t }) => {
  const page = await openChat({ openApp });
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
  await findField(page, t('chat.composer.label')).fill('Can you bring a second camera?');
  await pressButton(page, t('chat.composer.send'));
  await findButton(page, t('common.retry')).waitFor();
  return page;
});

captureScreen('conversation-blocked', (context) =>
  openChat(context, async ({ user, participant, path }) => {
    const { items } = await callApi(user, `GET /${path}/messages`);
    await callApi(user, 'POST /reports', {
      targetType: 'message',
      targetId: items[2].id,
      reason: 'Spam',
    });
    await callApi(user, `PUT /me/blocks/${participant.id}`);
  }),
);

captureState('conversation-deleted-user', (context) =>
  openChat(context, ({ participant }) => callApi(participant, 'DELETE /me')),
);

captureState('conversation-history-error', async (context) => {
  const page = await openChat(context);
  await page.route('**/messages?*', (route) =>
    route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await page.reload();
  return page;
});

captureState('conversation-typing', async ({ openApp }) => {
  const { user, participant, path } = await createChat();
  const page = await openApp({ user, path });
  const participantPage = await openApp({ user: participant, path });
  await page.getByRole('article', { name: /^That works.*Read$/ }).waitFor();
  await findField(participantPage, 'Message').fill('Great');
  await findText(page, 'typing…').waitFor();
  return page;
});

captureState('conversation-empty', async ({ openApp }) => {
  const user = await createUser();
  const conversation = await createConversation(
    user,
    await createUser({ displayName: 'Danylo S.' }),
  );
  return openApp({ user, path: `conversations/${conversation.id}` });
});

captureState('conversation-longest-text', async ({ openApp }) => {
  const { user, path } = await createChatWithLongestText();
  const page = await openApp({ user, path });
  await findField(page, 'Message').fill('Дуже довге повідомлення. '.repeat(90));
  return page;
});

captureState('conversation-message-menu', async (context) => {
  const page = await openChat(context);
  await page.getByRole('article', { name: 'Hello!' }).click({ delay: 800 });
  return page;
});

captureScreen('block-sheet', async (context) => {
  const page = await openChat(context);
  await pressButton(page, context.t('common.moreActions'));
  await pressButton(page, context.t('safety.block.action'));
  return page;
});
