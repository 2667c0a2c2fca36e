import { endpoints, MAX_UPLOAD_BYTES, socketCommands } from '@menkou/contract';
import fc from 'fast-check';
import { createUpload } from '../../dev/apiDevice';
import { attachMediaPeer } from '../../dev/mediaPeer';
import { drawParcel } from '../../dev/sample/pictures';
import { createRequestSamples } from '../../dev/sample/requestSamples';
import { stopWebRtcThreads } from '../../server/src/media/webRtcMediaServer';
import { ignoreError } from '../../src/domain/errors';
import { ringHome } from '../support/calls';
import { createProductionFixture } from '../support/productionFixture';
import { createWorkbook, previewImport } from '../support/spreadsheets';
import { removeDirectory } from '../support/temporaryDirectory';
import { expectError } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

/** Generated input against the production build, whose heap is capped at 256 MB. */

let fixture, running;

beforeAll(async () => {
  fixture = await createProductionFixture();
  running = await fixture.startProcess();
  await Promise.all(
    [running.admin, running.resident, running.panel].map(device => device.connect()),
  );
});

afterAll(async () => {
  const exitCode = await running.stop();
  stopWebRtcThreads();
  removeDirectory(fixture.directory);
  expect(exitCode).toBe(0);
});

const AWKWARD_VALUES = [
  null,
  '',
  ' ',
  0,
  -1,
  1e308,
  2 ** 53,
  '\0',
  '\uD800',
  "'; DROP TABLE members;--",
  '__proto__',
  'x'.repeat(20_000),
  '2999-12',
  '2999-12-31',
  '0000-00-00',
  '2999-12-31T23:59:59-23:59',
  [[]],
  { toString: 1 },
];
const valueArbitrary = fc.oneof(
  fc.constantFrom(...AWKWARD_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
);
const sampleValues = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 9, numRuns });

/** The valid input with one field replaced, or something else altogether. */
function generateInputs(validInput, schema, count) {
  const fieldArbitrary = fc.constantFrom('unknown', ...Object.keys(schema.shape));
  const mutation = fc
    .tuple(fieldArbitrary, valueArbitrary)
    .map(([field, value]) => ({ ...validInput, [field]: value }));
  return sampleValues(
    fc.oneof({ arbitrary: mutation, weight: 5 }, { arbitrary: valueArbitrary, weight: 1 }),
    count,
  );
}

function generateDamagedCopies(bytes, count) {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });
  return sampleValues(
    fc.tuple(editsArbitrary, fc.option(fc.nat(bytes.length), { freq: 2 })),
    count,
  ).map(([edits, length]) => {
    const copy = Buffer.from(bytes);
    edits.forEach(([index, value]) => copy.writeUInt8(value, index));
    return copy.subarray(0, length ?? copy.length);
  });
}

async function sendRawRequest({ method, path }, validInput, input) {
  const encodeValue = value =>
    encodeURIComponent(JSON.stringify(value).replace(/^"|"$/g, '').slice(0, 2000));
  const url = path.replace(/:(\w+)/g, (_match, field) =>
    encodeValue(input?.[field] ?? validInput[field]),
  );
  const query = Object.entries(typeof input === 'object' ? { ...input } : {}).map(
    ([field, value]) => `${encodeValue(field)}=${encodeValue(value)}`,
  );
  const response = await fetch(`${running.url}${url}?${method === 'GET' ? query.join('&') : ''}`, {
    method,
    headers: {
      Authorization: `Bearer ${running.admin.tokens.getAccessToken()}`,
      'Content-Type': 'application/json',
    },
    body: method === 'GET' ? undefined : JSON.stringify(input),
  });
  await response.arrayBuffer();
  return response.status;
}

async function expectNoServerFault(promise) {
  const error = await promise.then(
    () => null,
    thrown => thrown,
  );
  expect(['internal', 'offline', 'timeout']).not.toContain(error?.code);
}

describe('media', () => {
  const findLeg = async device => (await device.getCall()).leg;

  test('damaged SDP answers are refused or ignored', async () => {
    const { resident } = running;
    for (let index = 0; index < 40; index++) {
      const call = await resident.sendCommand('startCall', { target: { kind: 'guard' } });
      const { id, sdp } = await findLeg(resident);
      const answer = sdp.replaceAll('actpass', 'active').replaceAll('ice-ufrag:', 'ice-ufrag:x');
      await expectNoServerFault(
        resident.sendCommand('answerOffer', {
          legId: id,
          sdp: String(generateDamagedCopies(Buffer.from(answer), 40)[index]),
        }),
      );
      await resident.sendCommand('endCall', call);
    }
  });

  test('random RTP does not stop a call', async () => {
    const { panel, admin } = running;
    const [sender, receiver] = [attachMediaPeer(panel), attachMediaPeer(admin)];
    const call = await ringHome(panel, admin);
    await admin.sendCommand('answerCall', call);
    await waitUntil(() => sender.isOpen('video') && receiver.isOpen('audio'));
    const keyframeStart = Buffer.from('100000009d012a', 'hex');
    const packetArbitrary = fc.tuple(
      fc.constantFrom('audio', 'video'),
      fc.uint8Array({ maxLength: 900, size: 'max' }),
      fc.integer({ min: 0x80, max: 0xbf }),
    );
    for (const [kind, bytes, firstByte] of sampleValues(packetArbitrary, 600)) {
      // The sender's own SRTP refuses some of these.
      await Promise.resolve()
        .then(() => sender.sendPacket(kind, Buffer.concat([keyframeStart, bytes]), firstByte))
        .catch(ignoreError);
    }
    const countBefore = await admin.getCall().then(() => receiver.receivedCounts.audio);
    await waitUntil(
      () =>
        sender.sendPacket('audio', Buffer.alloc(80)) ??
        receiver.receivedCounts.audio > countBefore + 400,
    );
    expect(await admin.getCall()).toMatchObject({ state: 'active' });
    await panel.sendCommand('endCall', call);
    await admin.getCall();
    [panel, admin].forEach(device => device.emitter.removeAllListeners('callState'));
  });
});

test.each([
  ['photos', 'uploadAttachment', {}, () => drawParcel()],
  [
    'workbooks',
    'importFile',
    { kind: 'roster' },
    () =>
      createWorkbook([
        ['unit', 'name', 'phone'],
        ['A-2F-1', 'Name', 911000001],
      ]),
  ],
  [
    'CSV files',
    'importFile',
    { kind: 'bills' },
    () => Buffer.from('戶別,期別,金額,繳費期限,銷帳編號\nA-2F-1,116/01,"2,400",116/01/31,123'),
  ],
])('damaged %s get a clear reply', async (_description, endpointName, input, createFile) => {
  for (const bytes of generateDamagedCopies(await createFile(), 60)) {
    await expectNoServerFault(
      running.admin.api[endpointName](input, { file: createUpload(bytes) }),
    );
  }
});

test.each([
  ['one enormous cell', () => 'x'.repeat(MAX_UPLOAD_BYTES - 1)],
  ['only separators', () => ','.repeat(MAX_UPLOAD_BYTES - 1)],
  ['only quotation marks', () => '"a'.repeat(MAX_UPLOAD_BYTES / 2 - 1)],
  ['millions of empty rows', () => createWorkbook('<row/>'.repeat(4_000_000))],
])('a spreadsheet of %s is refused', async (_description, createContent) => {
  await expect(previewImport(running.admin, 'roster', createContent())).rejects.toMatchObject({
    code: expect.stringMatching(/unreadableFile|tooManyRows/),
  });
});

test.each(Object.entries(socketCommands))(
  'generated input for the command %s',
  async (name, command) => {
    const device = command.access.includes('resident') ? running.admin : running.panel;
    for (const input of generateInputs({}, command.input, 20)) {
      await expectNoServerFault(device.sendCommand(name, input));
    }
  },
);

test.each(['error', 'constructor', '__proto__'])(
  'the unknown command %s is refused',
  async name => {
    await expectError(running.admin.sendCommand(name, {}), 'notFound');
  },
);

test.each([
  ['broken JSON', '{"phone":', 400],
  ['deep nesting', `{"phone":${'['.repeat(40_000)}${']'.repeat(40_000)}}`, 400],
  ['a body over 100 kB', JSON.stringify({ phone: 'x'.repeat(100_000) }), 413],
])('%s is refused', async (_description, body, status) => {
  const response = await fetch(`${running.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(response.status).toBe(status);
});

// Those that remove a record come last, so that the others still find it.
const removesRecord = ([name, { method }]) => Number(method === 'DELETE' || name === 'moveOut');

test.each(Object.entries(endpoints).sort((a, b) => removesRecord(a) - removesRecord(b)))(
  'generated input for %s',
  async (name, endpoint) => {
    const validInput = createRequestSamples(fixture.ids)[name];
    const failingInputs = [];
    for (const input of generateInputs(validInput, endpoint.input, 20)) {
      if ((await sendRawRequest(endpoint, validInput, input)) >= 500) {
        failingInputs.push(input);
      }
    }
    expect(failingInputs).toEqual([]);
  },
);
