import { MINUTE_MS, SECOND_MS } from '@menkou/contract';
import { OTHER_RESIDENTS } from '../../../../dev/sample/community';
import { SAMPLE_LOGINS } from '../../../../dev/sample/logins';
import { findSignInCode } from '../../../../dev/standIns/outbox';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';
import { ACCESS_TOKEN_LIFETIME_MS } from './accessTokens';

const server = setUpTestServer();
const { phone } = SAMPLE_LOGINS.resident;

async function requestCode() {
  await server.publicApi.requestCode({ phone });
  return findSignInCode(server.outbox.sentTexts, phone);
}

const verifyCode = code => server.publicApi.verifyCode({ phone, code });
const refreshTokens = ({ refreshToken }) => server.publicApi.refreshTokens({ refreshToken });

describe('sign-in codes', () => {
  test('a code works once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectError(verifyCode(code), 'codeExpired');
  });

  test('a code expires after 5 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceBy(5 * MINUTE_MS);
    await expectError(verifyCode(code), 'codeExpired');
  });

  test('five wrong attempts invalidate the code', async () => {
    const code = await requestCode();
    for (let attempt = 0; attempt < 5; attempt++) {
      await expectError(verifyCode(code === '000000' ? '111111' : '000000'), 'wrongCode');
    }
    await expectError(verifyCode(code), 'codeExpired');
  });

  test('a resend within 30 s is refused with the time left', async () => {
    await requestCode();
    server.clock.advanceBy(10 * SECOND_MS);
    await expect(requestCode()).rejects.toMatchObject({ details: { retryAfterSeconds: 20 } });
  });

  test('a number receives at most 10 codes an hour', async () => {
    for (let count = 0; count < 10; count++) {
      await requestCode();
      server.clock.advanceBy(MINUTE_MS);
    }
    await expectError(requestCode(), 'rateLimited');
  });

  test('every home can request a code from one address', async () => {
    await Promise.all(OTHER_RESIDENTS.map(resident => server.publicApi.requestCode(resident)));
    expect(server.outbox.sentTexts).toHaveLength(OTHER_RESIDENTS.length);
  });

  test('the database holds neither the code nor the refresh token', async () => {
    const code = await requestCode();
    const { refreshToken } = await verifyCode(code);
    const rows = server.getContext().db.selectAll('SELECT * FROM sign_in_codes, devices');
    expect(Object.values(rows[0])).not.toContain(code);
    expect(Object.values(rows[0])).not.toContain(refreshToken);
  });
});

describe('tokens', () => {
  test('an access token expires', async () => {
    const { accessToken } = await verifyCode(await requestCode());
    server.clock.advanceBy(ACCESS_TOKEN_LIFETIME_MS);
    const response = await fetch(`${server.url}/session`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    expect(response.status).toBe(401);
  });

  test('parallel refreshes all receive the same new refresh token', async () => {
    const tokens = await verifyCode(await requestCode());
    const [first, second] = await Promise.all([refreshTokens(tokens), refreshTokens(tokens)]);
    expect(first.refreshToken).toBe(second.refreshToken);
    expect(first.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('a refresh whose reply was lost can be repeated days later', async () => {
    const tokens = await verifyCode(await requestCode());
    const lostReply = await refreshTokens(tokens);
    server.clock.advanceBy(10_000 * MINUTE_MS);
    expect((await refreshTokens(tokens)).refreshToken).toBe(lostReply.refreshToken);
  });

  test('a refresh token stops working once its successor is used', async () => {
    const tokens = await verifyCode(await requestCode());
    await refreshTokens(await refreshTokens(tokens));
    await expectError(refreshTokens(tokens), 'signInRequired');
  });

  test('signing out ends only that device', async () => {
    const [signedOut, other] = await server.connectDevices('resident', 'resident');
    await server.publicApi.signOut(signedOut.initialTokens);
    await signedOut.waitForClose();
    await expectError(signedOut.api.getIdentity({}), 'signInRequired');
    expect((await other.api.listDevices({})).items).toHaveLength(1);
  });
});
