import type { Session } from '../../runtime/session';

export function createGasStore({ services: { gas }, resources }: Session) {
  return {
    ...gas,
    status: resources.defineResource(gas.getGasStatus),
    history: resources.defineResource(gas.listGasReadings),
    period: resources.defineResource(gas.getGasPeriod),
    homeReadings: resources.defineResource(gas.listHomeReadings),
  };
}
