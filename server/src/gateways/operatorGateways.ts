import { pathToFileURL } from 'node:url';
import type { Gateways } from './gateways';

const REQUIRED_METHODS = {
  sms: ['send'],
  push: ['send'],
  telephony: ['dial', 'hangup', 'balance'],
};

type OperatorGateways = Pick<Gateways, keyof typeof REQUIRED_METHODS>;

/** Imports the operator's module and checks each gateway that it exports. */
export async function loadOperatorGateways(
  modulePath: string | undefined,
): Promise<OperatorGateways> {
  if (!modulePath) {
    return {};
  }
  const exported = await import(pathToFileURL(modulePath).href).catch((error: Error) => {
    throw new Error(`GATEWAYS_MODULE could not be loaded: ${error.message}`);
  });
  for (const [name, methods] of Object.entries(REQUIRED_METHODS)) {
    const missingMethod =
      exported[name] && methods.find(method => typeof exported[name][method] !== 'function');
    if (missingMethod) {
      throw new Error(`GATEWAYS_MODULE exports ${name} without a ${missingMethod}() method`);
    }
  }
  return { sms: exported.sms, push: exported.push, telephony: exported.telephony };
}
