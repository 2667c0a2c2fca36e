import { once } from 'node:events';
import { startServerWithActivity } from '../../dev/sample/activity';
import { signInAs } from '../browser/appPage';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory';

/** Runs the sample server for the phone tests, outside React Native's Jest environment. */
async function main() {
  const dataDirectory = createTemporaryDirectory();
  const server = await startServerWithActivity({ dataDirectory });
  const tokensByLogin = {};
  for (const login of ['resident', 'guard', 'admin', 'panel', 'signedOut']) {
    tokensByLogin[login] = (await signInAs(server, login))?.initialTokens ?? null;
  }
  process.send({ url: server.url, tokensByLogin });
  await once(process, 'disconnect');
  await server.stop();
  removeDirectory(dataDirectory);
}

main();
