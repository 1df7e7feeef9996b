import { expect, test } from './support/fixtures';
import { createRentalParties, createReturnedBooking } from './support/rental';
import { findButton, findField, findText, pressButton } from './support/screen';

async function writeReview(page, text) {
  await pressButton(page, 'Leave a review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await findField(page, 'Tell others more').fill(text);
  await pressButton(page, 'Send review');
}

test('a review stays hidden until the other party has written theirs', async ({ openApp }) => {
  const parties = await createRentalParties();
  const path = `bookings/${(await createReturnedBooking(parties)).id}`;
  const renterPage = await openApp({ user: parties.renter, path });
  await writeReview(renterPage, 'We stayed dry');
  await expect(findText(renterPage, /Only you see it for now/)).toBeVisible();

  const ownerPage = await openApp({ user: parties.owner, path });
  await expect(findButton(ownerPage, 'Leave a review')).toBeVisible();
  await expect(findText(ownerPage, 'We stayed dry')).toBeHidden();

  await writeReview(ownerPage, 'Back on time');
  await expect(findText(ownerPage, 'We stayed dry')).toBeVisible();
  await expect(findText(renterPage, 'Back on time')).toBeVisible();
});
