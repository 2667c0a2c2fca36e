import { AxeBuilder } from '@axe-core/playwright';

/** Chromium logs every refused or failed request; those are not faults in the app. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

/** Appends the page's uncaught and logged errors to `errors`. */
export function collectConsoleErrors(page, errors) {
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/** Lists only the serious and critical ones. */
export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}
