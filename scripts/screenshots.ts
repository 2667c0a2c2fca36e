import { languageSchema, type Language } from '@menkou/contract';
import { chromium, type Browser, type Page } from '@playwright/test';
import { startServerWithActivity } from '../dev/sample/activity';
import { createWebApp } from '../server/src/http/webApp';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../test/browser/appPage';
import { getLaunchOptions } from '../test/browser/chromium';
import { runTour } from '../test/browser/tourDriver';
import { listTourStops } from '../test/support/screenTour';
import { createTemporaryDirectory, removeDirectory } from '../test/support/temporaryDirectory';

const VIEWPORTS = { phone: PHONE_VIEWPORT, wide: WIDE_VIEWPORT };
/** An optional argument selects pictures by path, such as `phone/en/Home`. */
const pathFilter = new RegExp(process.argv[2] ?? '');

async function captureThemes(page: Page, path: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );
    await page.screenshot({ path: `screenshots/${path}-${colorScheme}.png` });
  }
}

async function captureVariant(
  browser: Browser,
  size: keyof typeof VIEWPORTS,
  locale: Language,
): Promise<void> {
  const directory = `${size}/${locale}`;
  const stops = listTourStops(locale).filter(({ name }) => pathFilter.test(`${directory}/${name}`));
  if (stops.length === 0) {
    return;
  }
  const dataDirectory = createTemporaryDirectory();
  const server = await startServerWithActivity({
    dataDirectory,
    webApp: createWebApp('server/dist/web'),
  });
  try {
    await runTour(browser, server, stops, {
      contextOptions: { locale, viewport: VIEWPORTS[size] },
      visitStop: (page, { name }) => captureThemes(page, `${directory}/${name}`),
    });
    console.log(`screenshots/${directory}: ${stops.length} screens`);
  } finally {
    await server.stop();
    removeDirectory(dataDirectory);
  }
}

async function main(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  await Promise.all(
    languageSchema.options.flatMap(locale => [
      captureVariant(browser, 'phone', locale),
      captureVariant(browser, 'wide', locale),
    ]),
  );
  await browser.close();
}

main();
