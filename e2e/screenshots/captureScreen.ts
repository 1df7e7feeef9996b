import { en } from '../../app/src/i18n/en';
import { uk } from '../../app/src/i18n/uk';
import { palettes } from '../../app/src/theme/colors';
import { API_URL, ROOT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { scaleText } from './scaleText';

// Longer than the image fade-in.
const SETTLE_MILLISECONDS = 600;
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 1.3;

export async function waitForContent(page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_MILLISECONDS);
}

function saveScreenshot(page, name) {
  return page.screenshot({
    path: `${ROOT_DIRECTORY}screenshots/${name}.${test.info().project.name}.png`,
    animations: 'disabled',
  });
}

/** Returns a `t` for labels without placeholders. */
function createTranslator(locale) {
  return (key) => key.split('.').reduce((entry, name) => entry[name], locale === 'uk-UA' ? uk : en);
}

function defineCapture(name, details, openScreen, capturePage) {
  test(name, details, async ({ openApp, locale }) => {
    const page = await openScreen({ openApp, t: createTranslator(locale) });
    await waitForContent(page);
    await capturePage(page, name);
  });
}

async function reloadWithoutCache(page, handleApiRequest) {
  await page.route(`${API_URL}/**`, handleApiRequest);
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await page.reload();
}

/** Runs in the page. */
function hasBackgroundColor(color) {
  // A style converts `color` to the notation of computed styles.
  const { style } = document.createElement('div');
  style.backgroundColor = color;
  return [...document.querySelectorAll('div')].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

/** The page sometimes misses an emulated change of the color scheme, so it is repeated. */
function switchToDarkTheme(page) {
  return expect(async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForFunction(hasBackgroundColor, palettes.dark.background, { timeout: 3000 });
  }).toPass();
}

async function saveThemesAndSizes(page, name) {
  const regularViewport = page.viewportSize();
  await saveScreenshot(page, name);

  await switchToDarkTheme(page);
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await saveScreenshot(page, `${name}.dark`);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await saveScreenshot(page, `${name}.small`);

  // Ukrainian has the longer labels.
  if (test.info().project.name === 'uk') {
    await page.setViewportSize(regularViewport);
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    await scaleText(page, LARGE_FONT_SCALE);
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    await saveScreenshot(page, `${name}.large-text`);
  }
}

async function saveQueryStates(page, name) {
  await page.context().setOffline(true);
  await waitForContent(page);
  await saveScreenshot(page, `${name}-offline`);
  await page.context().setOffline(false);

  await reloadWithoutCache(page, (route) =>
    route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await waitForContent(page);
  await saveScreenshot(page, `${name}-error`);

  await reloadWithoutCache(page, () => {});
  await expect(page.getByTestId('skeleton').filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, `${name}-loading`);
}

/** Captures the page that `openScreen` returns in each language, theme, window and text size. */
export function captureScreen(name, openScreen) {
  defineCapture(name, {}, openScreen, saveThemesAndSizes);
}

/** Captures a screen that loads data, and also its offline, error and loading states. */
export function captureQueryScreen(name, openScreen) {
  captureScreen(name, openScreen);
  defineCapture(`${name}-state`, { tag: '@state' }, openScreen, saveQueryStates);
}

/** Captures a further state of a screen, in English only. */
export function captureState(name, openScreen) {
  defineCapture(name, { tag: '@state' }, openScreen, saveScreenshot);
}
