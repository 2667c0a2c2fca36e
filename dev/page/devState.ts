import type { DevState } from '../devApi';

export async function fetchDevState(): Promise<DevState> {
  return (await fetch('/app/dev/state')).json();
}
