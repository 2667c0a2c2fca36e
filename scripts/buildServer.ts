import { cpSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../server/package.json';

buildSync({
  entryPoints: ['server/src/main.ts', 'server/src/cli.ts'],
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter(name => name !== '@menkou/contract'),
});
rmSync('server/dist/migrations', { recursive: true, force: true });
cpSync('server/src/db/migrations', 'server/dist/migrations', { recursive: true });
