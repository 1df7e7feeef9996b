import { callApi, createUser, generateCity, signInByApi } from './support/api';
import { createConversation, sendFromComposer, sendMessages } from './support/chat';
import { ROOT_DIRECTORY } from './support/environment';
import { expect } from './support/fixtures';
import { findButton, findTabBarItem, findText, pressButton } from './support/screen';
import { test } from './support/secondServer';

const PHOTO_PATH = `${ROOT_DIRECTORY}dev/server/seed/pictures/flowers-tulips.webp`;

async function createChat(city = 'Kyiv') {
  const sender = await createUser({ displayName: 'Olena K.', city });
  const recipient = await createUser({ displayName: 'Maria H.', city });
  const conversation = await createConversation(sender, recipient);
  return { sender, recipient, conversation, path: `conversations/${conversation.id}` };
}

/** Returns the texts of the mounted messages from top to bottom; recycling reorders the DOM. */
function readMessageTexts(page) {
  return page
    .getByRole('article')
    .evaluateAll((bubbles) =>
      bubbles
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((bubble) => bubble.firstChild.textContent),
    );
}

test('acceptance check 8: a message appears on the other device within 2 seconds', async ({
  openApp,
}) => {
  const { sender, recipient, path } = await createChat();
  const recipientPage = await openApp({ user: recipient, path });
  const senderPage = await openApp({ user: sender, path });
  await findText(recipientPage, 'Start the conversation').waitFor();

  await sendFromComposer(senderPage, 'Are you free on June 12?');

  await expect(findText(recipientPage, 'Are you free on June 12?')).toBeVisible({ timeout: 2000 });
});

test('acceptance check 12: a deleted user’s service disappears and their messages show "Deleted user"', async ({
  openApp,
}) => {
  const { sender, recipient, conversation } = await createChat(generateCity());
  await callApi(sender, 'POST /services', {
    title: 'Wedding photography',
    category: 'photo_video',
    price: 1500,
    priceUnit: 'hour',
    city: sender.city,
  });
  await sendMessages(sender, conversation, ['All the best!']);
  const page = await openApp({ user: recipient });
  await findText(page, 'Wedding photography').waitFor();

  await callApi(sender, 'DELETE /me');
  await page.reload();

  await expect(findText(page, 'Nothing found — try fewer filters.')).toBeVisible();
  await findTabBarItem(page, 'Messages').click();
  await findText(page, 'Deleted user').click();
  await expect(page.getByRole('article')).toContainText('All the best!');
  await expect(findButton(page, 'Deleted user')).toBeVisible();
});

test('a burst of 50 messages through another server process is stored and shown in order', async ({
  openApp,
  secondServerUrl,
}) => {
  const { sender, recipient, conversation, path } = await createChat();
  const texts = Array.from({ length: 50 }, (_, index) => `Message ${index + 1}`);
  // The list mounts only the rows near the viewport.
  const page = await openApp({ user: recipient, path, viewport: { width: 390, height: 4000 } });
  await findText(page, 'Start the conversation').waitFor();
  await sendFromComposer(page, 'Ready');
  await page.getByRole('article', { name: /Sent$/ }).waitFor();
  // Without the catch-up route, only the socket can deliver the messages.
  await page.route('**/messages?*', (route) => route.abort());

  await sendMessages(sender, conversation, texts, secondServerUrl);

  const { items } = await callApi(recipient, `GET /${path}/messages?after=1&limit=100`);
  expect(items.map(({ text }) => text)).toEqual(texts);
  await expect.poll(() => readMessageTexts(page)).toEqual(['Ready', ...texts]);
});

test('the sender’s second device shows the message and its read mark', async ({ openApp }) => {
  const { sender, recipient, conversation, path } = await createChat();
  const secondDevicePage = await openApp({ user: await signInByApi(sender.email), path });
  await openApp({ user: recipient, path });

  await sendMessages(sender, conversation, ['Hello']);

  await expect(secondDevicePage.getByRole('article')).toHaveAccessibleName(/^Hello.*Read$/);
});

test('scrolling up from the latest message reaches the first one', async ({ openApp }) => {
  const { sender, recipient, conversation, path } = await createChat();
  await sendMessages(
    sender,
    conversation,
    Array.from({ length: 70 }, (_, index) => `Message ${index + 1}`),
  );
  const page = await openApp({ user: recipient, path });
  await expect(findText(page, 'Message 70')).toBeInViewport();

  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(findText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a sent photo loads from its private address', async ({ openApp }) => {
  const { sender, path } = await createChat();
  const page = await openApp({ user: sender, path });
  await pressButton(page, 'Send a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'library' }).click();
  const photoResponse = page.waitForResponse('**/messages/*/photo');

  await (await fileChooser).setFiles(PHOTO_PATH);

  expect((await photoResponse).status()).toBe(200);
  await expect(page.getByRole('button', { name: /^Photo.*Sent$/ })).toBeVisible();
});
