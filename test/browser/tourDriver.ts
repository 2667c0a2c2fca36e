import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { SampleServer } from '../../dev/sample/sampleServer';
import type { TourStep, TourStop } from '../support/screenTour';
import { createAppPage, signInAs } from './appPage';

export async function findStepControl(page: Page, { role, name }: TourStep) {
  await page.getByRole(role, { name }).first().waitFor();
  const exact = (await page.getByRole(role, { name, exact: true }).count()) > 0;
  return page.getByRole(role, { name, exact }).first();
}

export async function pressStep(page: Page, step: TourStep): Promise<void> {
  await (await findStepControl(page, step)).click();
}

interface TourOptions {
  contextOptions: BrowserContextOptions;
  preparePage?(page: Page): void;
  visitStop(page: Page, stop: TourStop): Promise<void>;
}

/** Opens each stop from a fresh start of the app, and calls `visitStop` once it has loaded. */
export async function runTour(
  browser: Browser,
  server: SampleServer,
  stops: TourStop[],
  { contextOptions, preparePage, visitStop }: TourOptions,
): Promise<void> {
  for (const login of new Set(stops.map(stop => stop.login))) {
    const device = await signInAs(server, login);
    const page = await createAppPage(
      browser,
      server.url,
      device?.initialTokens ?? null,
      contextOptions,
    );
    preparePage?.(page);
    for (const stop of stops.filter(candidate => candidate.login === login)) {
      await page.goto('/app/');
      for (const step of stop.steps) {
        await pressStep(page, step);
      }
      await page.getByRole('heading').first().waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
      await page.evaluate(() => document.fonts.ready);
      await visitStop(page, stop);
    }
    await page.context().close();
  }
}
