import { waitForEmailedCode } from './api';
import { findField, pressButton } from './screen';

export async function signInWithEmailedCode(page, email) {
  await findField(page, 'Email').fill(email);
  await pressButton(page, 'Get a sign-in code');
  await findField(page, 'Sign-in code').fill(await waitForEmailedCode(email));
}

export async function completeOnboarding(page, { name, roleTitles = [] }) {
  await findField(page, 'Name').fill(name);
  await pressButton(page, 'City: Choose');
  await pressButton(page, 'Kyiv');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox').first().waitFor();
  for (const roleTitle of roleTitles) {
    await page.getByRole('checkbox', { name: roleTitle }).click();
  }
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
}
