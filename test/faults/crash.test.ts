import path from 'node:path';
import { formatHome } from '@menkou/contract';
import fc from 'fast-check';
import { runCli } from '../../dev/productionServer';
import { OTHER_RESIDENTS } from '../../dev/sample/community';
import { drawParcel, uploadPicture } from '../../dev/sample/pictures';
import { Database } from '../../server/src/db/database';
import { MOBILE_NUMBER } from '../support/phone';
import { createProductionFixture } from '../support/productionFixture';
import { commitImport } from '../support/spreadsheets';
import { removeDirectory } from '../support/temporaryDirectory';
import { waitUntil } from '../support/waitUntil';

const CRASH_COUNT = Number(process.env.CRASH_COUNT ?? 4);
const HOMES_PER_IMPORT = 40;
let fixture;
let operationCount = 0;
const acknowledged = { ballotVoteIds: [], billItems: [], photoIds: [], answeredCallCount: 0 };

beforeAll(async () => {
  fixture = await createProductionFixture();
});
afterAll(() => removeDirectory(fixture.directory));

/** Each operation records itself only after the server has acknowledged it. */
function listOperations({ admin, resident }, photo) {
  return [
    async () => {
      const { id } = await admin.api.createVote({
        title: 'Vote',
        body: '',
        opensAt: '2020-01-01T00:00:00Z',
        closesAt: '2099-01-01T00:00:00Z',
      });
      await resident.api.castBallot({ id, choice: 'approve' });
      await resident.api.castBallot({ id, choice: 'oppose' });
      acknowledged.ballotVoteIds.push(id);
    },
    async () => {
      const item = `import-${operationCount++}`;
      const rows = OTHER_RESIDENTS.slice(0, HOMES_PER_IMPORT).map(
        ({ home }) => `${formatHome(home, 'en')},2027-01,${item},100,2027-01-31`,
      );
      await commitImport(admin, 'bills', ['unit,period,item,amount,due date', ...rows].join('\n'));
      acknowledged.billItems.push(item);
    },
    async () => {
      const attachmentId = await uploadPicture(admin, photo);
      await admin.api.publishNotice({ kind: 'news', title: 'With a photo', attachmentId });
      acknowledged.photoIds.push(attachmentId);
    },
    async () => {
      await admin.api.topUpInCash({ id: fixture.ids.memberId, amount: 1 });
      const call = await resident.sendCommand('dialOutside', { number: MOBILE_NUMBER });
      await waitUntil(async () => (await resident.getCall()).state === 'active');
      acknowledged.answeredCallCount++;
      await resident.sendCommand('endCall', call);
    },
  ];
}

/** Repeats every operation in parallel until the server goes away. */
async function startLoad(running) {
  const load = { completedCount: 0 };
  await running.resident.connect();
  const loops = listOperations(running, await drawParcel()).map(async runOperation => {
    for (let count = 0; count < 25; count++) {
      await runOperation();
      load.completedCount++;
    }
  });
  load.finished = Promise.allSettled(loops).then(results =>
    results
      .map(result => result.reason?.code ?? result.reason)
      .filter(code => code && code !== 'offline'),
  );
  return load;
}

const HALF_DONE_QUERIES = {
  partialImports: `SELECT item FROM bills WHERE item LIKE 'import-%' GROUP BY item HAVING count(*) <> ${HOMES_PER_IMPORT}`,
  wrongTallies: `SELECT id FROM votes v WHERE (approve_count, oppose_count) <>
    (SELECT total(choice = 'approve'), total(choice = 'oppose') FROM ballots WHERE vote_id = v.id)`,
  noticesWithoutPhoto: `SELECT id FROM notices n WHERE title = 'With a photo' AND NOT EXISTS
    (SELECT 1 FROM attachments JOIN attachment_contents ON attachment_id = id WHERE record_id = n.id)`,
  wronglyChargedCalls:
    'SELECT id FROM phone_calls c WHERE cost <> (SELECT -total(cents) FROM phone_ledger WHERE source_id = c.id)',
  wrongBalances:
    'SELECT member_id FROM phone_balances b WHERE cents <> (SELECT total(cents) FROM phone_ledger WHERE member_id = b.member_id)',
  brokenForeignKeys: 'SELECT * FROM pragma_foreign_key_check',
};

function expectWholeDatabase(directory, expected) {
  const db = new Database(directory);
  const selectColumn = sql => db.connection.prepare(sql).pluck().all();
  expect(selectColumn('PRAGMA integrity_check')).toEqual(['ok']);
  expect(
    Object.keys(HALF_DONE_QUERIES).filter(name => selectColumn(HALF_DONE_QUERIES[name]).length > 0),
  ).toEqual([]);
  expect(selectColumn("SELECT vote_id FROM ballots WHERE choice = 'oppose'")).toEqual(
    expect.arrayContaining(expected.ballotVoteIds),
  );
  expect(selectColumn('SELECT DISTINCT item FROM bills')).toEqual(
    expect.arrayContaining(expected.billItems),
  );
  expect(selectColumn('SELECT attachment_id FROM attachment_contents')).toEqual(
    expect.arrayContaining(expected.photoIds),
  );
  expect(selectColumn('SELECT id FROM phone_calls WHERE cost > 0').length).toBeGreaterThanOrEqual(
    expected.answeredCallCount,
  );
  db.close();
}

const killPoints = fc.sample(fc.integer({ min: 1, max: 24 }), { seed: 9, numRuns: CRASH_COUNT });

test.each(killPoints)(
  'crash %#: SIGKILL after %i operations loses nothing acknowledged',
  async killPoint => {
    const running = await fixture.startProcess();
    const load = await startLoad(running);
    await waitUntil(() => load.completedCount >= killPoint).finally(() => running.stop('SIGKILL'));
    expect(await load.finished).toEqual([]);
    expectWholeDatabase(fixture.directory, acknowledged);
  },
);

test('a backup taken under load restores whole, photos included', async () => {
  const backupDirectory = path.join(fixture.directory, 'backup');
  const running = await fixture.startProcess();
  const load = await startLoad(running);
  await waitUntil(() => acknowledged.photoIds.length > 0 && load.completedCount > 4);
  const beforeBackup = JSON.parse(JSON.stringify(acknowledged));
  const photo = { id: beforeBackup.photoIds.at(-1) };
  const expectedFile = await running.resident.api.getAttachment(photo);
  await runCli(fixture.settings, 'backup', backupDirectory).finally(() => running.stop('SIGKILL'));
  await load.finished;

  expectWholeDatabase(backupDirectory, beforeBackup);
  const restored = await fixture.startProcess({ DATA_DIR: backupDirectory });
  expect(await restored.resident.api.getAttachment(photo).finally(() => restored.stop())).toEqual(
    expectedFile,
  );
});
