/** Locators that skip the screens which the stack keeps mounted but hidden. */

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function findField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function findTabBarItem(page, name) {
  return page.getByTestId('tab-bar').getByRole('tab', { name });
}

export function findSheet(page) {
  return page.getByRole('dialog');
}

export function findToast(page) {
  return page.getByRole('alert');
}

export function pressButton(scope, name) {
  return findButton(scope, name).click();
}

export function selectSegment(page, name) {
  return page.getByRole('tab', { name }).first().click();
}

/** Sets the open date or time picker to `value`: `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateTime(page, value) {
  await findSheet(page).locator('input').fill(value);
  await pressButton(findSheet(page), 'Done');
}

/** Sends the app to the background, where it writes its offline cache, and brings it back. */
export function backgroundAndResumeApp(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
