import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { findFreeUdpPort, LOOPBACK } from './loopback';

type Environment = Record<string, string>;

/** Runs the built CLI and returns what it prints. */
export async function runCli(environment: Environment, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, ['server/dist/cli.js', ...args], {
    env: environment,
  });
  return stdout;
}

/** Starts the built server as a child process on loopback. Rejects with its error output. */
export async function startProductionServer(environment: Environment) {
  const mediaPort = await findFreeUdpPort();
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: {
      HOST: LOOPBACK,
      PORT: '0',
      MEDIA_HOST: LOOPBACK,
      MEDIA_PORT: String(mediaPort),
      ...environment,
    },
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      line => line.includes('Server started') && resolve(JSON.parse(line).port),
    );
    exit.then(async () => reject(new Error(await errorOutput)));
  });
  return {
    url: `http://${LOOPBACK}:${port}`,
    port,
    mediaPort,
    pid: Number(child.pid),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
