import { getHouseholdId, getMemberId } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
const OPENS_AT = '2027-01-16T01:00:00.000Z';
const CLOSES_AT = '2027-01-20T13:00:00.000Z';
let admin, voter, id;

beforeEach(async () => {
  [admin, voter] = await server.connectDevices('admin', 'resident');
  ({ id } = await admin.api.createVote({
    title: '=屋頂',
    body: 'Repair it?',
    opensAt: OPENS_AT,
    closesAt: CLOSES_AT,
  }));
});

const castApproval = (device = voter) => device.api.castBallot({ id, choice: 'approve' });
const getTally = async device => (await device.api.getVote({ id })).tally;
const advanceToJustBefore = instant =>
  server.clock.advanceBy(Date.parse(instant) - server.clock.now() - 1);
const listMessageEvents = async device =>
  (await device.api.listMessages({})).items.map(({ content }) => content.event);

test('a ballot is first accepted at the opening instant', async () => {
  advanceToJustBefore(OPENS_AT);
  await expectError(castApproval(), 'notFound');
  server.clock.advanceBy(1);
  expect((await castApproval()).choice).toBe('approve');
});

test('a ballot is first refused at the closing instant', async () => {
  advanceToJustBefore(CLOSES_AT);
  await castApproval();
  server.clock.advanceBy(1);
  await expectError(castApproval(), 'voteClosed');
});

test('a resident receives nothing of a draft', async () => {
  const replies = [
    await voter.api.listVotes({}),
    await voter.api.getHomeOverview({}),
    await voter.api.listMessages({}),
    await voter.listEvents('notification'),
  ];
  expect(JSON.stringify(replies)).not.toContain(id);
});

describe('while open', () => {
  beforeEach(() => server.clock.advanceTo(OPENS_AT));

  test('only admins see the tally', async () => {
    expect((await castApproval()).tally).toBeNull();
    expect(await getTally(admin)).toEqual({ approve: 1, oppose: 0, noBallot: 87 });
  });

  test("a housemate is refused with the voter's name", async () => {
    await expect(castApproval(await server.signIn('housemate'))).rejects.toThrow(
      "Your household's voter is 林雅婷",
    );
  });

  test('a new voter changes the ballot that stands', async () => {
    await castApproval();
    const housemate = await server.signIn('housemate');
    await admin.api.updateHousehold({
      id: await getHouseholdId(voter),
      voterMemberId: await getMemberId(housemate),
    });
    await housemate.api.castBallot({ id, choice: 'oppose' });
    expect(await getTally(admin)).toEqual({ approve: 0, oppose: 1, noBallot: 87 });
  });

  test.each([{ title: 'Other' }, { body: 'Other' }, { closesAt: '2027-01-19T00:00:00Z' }])(
    'the change %j is refused',
    async changes => {
      await expectError(admin.api.updateVote({ id, ...changes }), 'voteFixed');
    },
  );

  test('the voter is told of the opening and of an extension', async () => {
    await admin.api.updateVote({ id, closesAt: '2027-01-25T00:00:00Z' });
    expect(await listMessageEvents(voter)).toEqual(['extended', 'opened']);
  });

  test('a reminder skips homes that have voted', async () => {
    await castApproval();
    expect(await admin.api.remindVoters({ id })).toEqual({ homeCount: 87 });
    expect(await listMessageEvents(voter)).toEqual(['opened']);
  });

  test('a closed result ignores later homes and move-outs', async () => {
    await castApproval();
    advanceToJustBefore(CLOSES_AT);
    server.clock.advanceBy(1);
    await admin.api.createHousehold({ building: 'C', floor: 1, unit: '1' });
    await admin.api.moveOut({ id: await getHouseholdId(voter) });
    expect(await getTally(await server.signIn('neighbour'))).toEqual({
      approve: 1,
      oppose: 0,
      noBallot: 87,
    });
  });
});

test('the export has a byte order mark and no formula', async () => {
  const { bytes } = await admin.api.exportVote({ id });
  expect(Buffer.from(bytes).toString().split('\r\n')[0]).toBe('\uFEFF議案 (title),"\'=屋頂"');
});
