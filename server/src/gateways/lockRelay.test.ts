import { createHash } from 'node:crypto';
import { startRelay } from '../../../dev/standIns/relay';
import { systemClock } from '../clock';
import { createHttpLockRelay } from './lockRelay';

let relay;
beforeEach(async () => {
  relay = await startRelay();
});
afterEach(() => relay.stop());

const pulseRelay = (authentication, password = 'secret') =>
  createHttpLockRelay(systemClock).pulse({
    method: 'GET',
    url: relay.url,
    body: '',
    authentication,
    username: 'admin',
    password,
  });

/** Verifies a Digest response as RFC 7616 section 3.4.1 defines it. */
function requireDigest(algorithm) {
  const hashText = text => createHash(algorithm.replace('-', '')).update(text).digest('hex');
  relay.handleRequest = (request, response) => {
    const fields = Object.fromEntries(
      [...(request.headers.authorization ?? '').matchAll(/(\w+)=(?:"([^"]*)"|([^,]*))/g)].map(
        match => [match[1], match[2] ?? match[3]],
      ),
    );
    const expected = hashText(
      `${hashText('admin:door:secret')}:n1:${fields.nc}:${fields.cnonce}:auth:${hashText(`GET:${request.url}`)}`,
    );
    const challenge = `Digest qop="auth", realm="door", nonce="n1", algorithm=${algorithm}`;
    response
      .writeHead(fields.response === expected ? 200 : 401, { 'WWW-Authenticate': challenge })
      .end();
  };
}

test('Basic credentials are sent with the first request', async () => {
  relay.handleRequest = (request, response) =>
    response
      .writeHead(request.headers.authorization === `Basic ${btoa('admin:secret')}` ? 200 : 401)
      .end();
  await expect(pulseRelay('basic')).resolves.toBeUndefined();
});

test.each([
  ['digestMd5', 'MD5'],
  ['digestSha256', 'SHA-256'],
])('%s answers the challenge', async (authentication, algorithm) => {
  requireDigest(algorithm);
  await expect(pulseRelay(authentication)).resolves.toBeUndefined();
});

test('a wrong Digest password fails', async () => {
  requireDigest('MD5');
  await expect(pulseRelay('digestMd5', 'wrong')).rejects.toThrow('status 401');
});
