import baseConfig from '../playwright.config';

export default {
  ...baseConfig,
  testMatch: '*.capture.ts',
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: [{ name: 'en' }, { name: 'uk', grepInvert: /@state/, use: { locale: 'uk-UA' } }],
};
