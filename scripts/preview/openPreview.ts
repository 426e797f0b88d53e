import type { Browser, Page } from 'playwright-core';
import type { Language } from '@/lib/i18n/languages';
import { translators, type Translator } from '@/lib/i18n/translators';
import type { ThemeName } from '@/lib/theme/colors';

/** Longer than the double-tap guards and the animations. */
const SETTLE_TIME_MS = 550;
const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP', es: 'es-ES' };

export type PreviewOptions = {
  scenario: string;
  theme?: ThemeName;
  language?: Language;
  viewport?: { width: number; height: number };
};

export type Preview = {
  page: Page;
  t: Translator['t'];
  /** Uncaught errors, and requests to other origins, which are blocked. */
  problems: string[];
  /** Presses the first visible control with this accessible name, and waits for the screen to settle. */
  press: (name: string | RegExp) => Promise<void>;
};

/** Opens a dev scenario in a new phone-sized browser context. */
export async function openPreview(
  browser: Browser,
  serverUrl: string,
  options: PreviewOptions,
): Promise<Preview> {
  const { scenario, theme = 'dark', language = 'en', viewport = { width: 390, height: 844 } } = options;
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: LOCALES[language],
  });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  await page.route(
    (url) => url.origin !== serverUrl,
    (route) => {
      problems.push(`Outside request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await page.goto(`${serverUrl}/?${new URLSearchParams({ scenario, theme, language, menu: 'off' })}`);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(SETTLE_TIME_MS);

  async function press(name: string | RegExp): Promise<void> {
    const [first, ...others] = (['button', 'checkbox', 'radio', 'switch', 'link'] as const).map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    await others
      .reduce((union, locator) => union.or(locator), first)
      .first()
      .click({ timeout: 15_000 });
    await page.waitForTimeout(SETTLE_TIME_MS);
  }

  return { page, t: translators[language].t, problems, press };
}
