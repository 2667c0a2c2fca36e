import { HOUR_MS } from '@menkou/contract';
import { getTimestamp } from '../../server/src/clock';
import { OTHER_RESIDENTS } from './community';
import { drawCeilingStain, uploadPicture } from './pictures';
import { createEvent, type SampleActors, type SampleEvent } from './timeline';

export function listVoteEvents({ server, admin, resident, getDay }: SampleActors): SampleEvent[] {
  async function runVote(
    title: string,
    body: string,
    closingDayOffset: number,
    ballotCount: number,
  ): Promise<string> {
    const { id } = await admin.api.createVote({
      title,
      body,
      opensAt: getTimestamp(server.clock),
      closesAt: `${getDay(closingDayOffset)}T21:00:00+08:00`,
    });
    for (const [index, { phone }] of OTHER_RESIDENTS.slice(0, ballotCount).entries()) {
      await (
        await server.signInByPhone(phone)
      ).api.castBallot({ id, choice: index % 4 === 0 ? 'oppose' : 'approve' });
    }
    return id;
  }
  return [
    createEvent(-40, '09:00', async () => {
      const id = await runVote('頂樓防水層重作工程', '預算 NT$680,000，由公共基金支出。', -30, 64);
      await resident.api.castBallot({ id, choice: 'approve' });
    }),
    createEvent(-3, '09:00', () =>
      runVote(
        'B2 增設電動車充電樁',
        '於 B2 訪客車位增設 4 座充電樁，工程費 NT$320,000 由公共基金支出，電費由使用者負擔。',
        5,
        37,
      ),
    ),
  ];
}

export function listGasEvents({
  admin,
  resident,
  otherHomes,
  getDay,
}: SampleActors): SampleEvent[] {
  const getPeriod = (dayOffset: number) => getDay(dayOffset).slice(0, 7);
  const submitReading = (dayOffset: number, value: number) =>
    createEvent(dayOffset, '20:00', () =>
      resident.api.submitGasReading({ period: getPeriod(dayOffset), value }),
    );
  return [
    submitReading(-93, 1181.2),
    submitReading(-62, 1203.9),
    submitReading(-31, 1234.5),
    createEvent(0, '00:00', async () => {
      for (const [index, { id }] of otherHomes
        .filter((_home, homeIndex) => homeIndex % 3 > 0)
        .entries()) {
        await admin.api.enterGasReading({
          householdId: id,
          period: getPeriod(0),
          value: (6400 + index * 173) / 10,
        });
      }
    }),
  ];
}

export function listIssueEvents({
  server,
  admin,
  resident,
  neighbour,
}: SampleActors): SampleEvent[] {
  return [
    createEvent(-6, '07:50', async () => {
      const photoIds = [await uploadPicture(resident, drawCeilingStain())];
      const { id } = await resident.api.createIssue({
        category: 'water',
        text: '12 樓電梯前的天花板滲水，下雨後範圍變大。',
        photoIds,
      });
      server.clock.advanceBy(3 * HOUR_MS);
      await admin.api.replyToIssue({
        id,
        text: '已請防水廠商週四上午到場勘查，確認後再向您回報。',
      });
    }),
    createEvent(-1, '21:35', () =>
      neighbour.api.createIssue({ category: 'electrical', text: 'B 棟 5 樓樓梯間的感應燈不亮。' }),
    ),
  ];
}
