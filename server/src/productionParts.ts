import { systemClock } from './clock';
import type { ContextParts } from './context';
import { createHttpLockRelay } from './gateways/lockRelay';
import { loadOperatorGateways } from './gateways/operatorGateways';
import { createSmtpMail } from './gateways/smtpMail';
import { createLogger } from './logger';
import type { Settings } from './settings';

/** The real clock, logger and gateways, for the server and the CLI. */
export async function createProductionParts(settings: Settings): Promise<ContextParts> {
  const { SMTP_URL, MAIL_FROM } = settings;
  return {
    dataDirectory: settings.DATA_DIR,
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    gateways: {
      ...(await loadOperatorGateways(settings.GATEWAYS_MODULE)),
      lockRelay: createHttpLockRelay(systemClock),
      mail: SMTP_URL && MAIL_FROM ? createSmtpMail(SMTP_URL, MAIL_FROM) : undefined,
    },
  };
}
