import {
  formatHome,
  toLocalPeriod,
  type FileReply,
  type gasEndpoints,
  type HomeReading,
} from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createCsvFile } from '../../spreadsheets/csv';
import { createReminderSender } from '../inbox/reminders';
import {
  getGasPeriod,
  listAllHomeReadings,
  listHomeReadings,
  listHomesWithoutReading,
  listOwnReadings,
} from './gas.repository';
import { getGasStatus, saveGasReading } from './gas.service';

function createReadingsFile(period: string, homes: HomeReading[]): FileReply {
  return createCsvFile(`gas-readings-${period}`, [
    ['戶別 (unit)', '期別 (period)', '度數 (reading)', '用量 (usage)', '換表 (meter replaced)'],
    ...homes.map(({ reading, ...home }) => [
      formatHome(home, 'zh-TW'),
      period,
      reading?.value,
      reading?.usage,
      reading?.isMeterReplaced ? '是' : '',
    ]),
  ]);
}

export function createGasRoutes(context: Context): Routes<typeof gasEndpoints> {
  const { db, clock } = context;
  const sendReminders = createReminderSender(context);
  return {
    getGasStatus: (_input, actor) => getGasStatus(context, actor),
    listGasReadings: (page, actor) => listOwnReadings(db, actor.occupancyId, page),
    submitGasReading: (input, actor) => saveGasReading(context, actor, actor.householdId, input),
    enterGasReading: (input, actor) => saveGasReading(context, actor, input.householdId, input),
    getGasPeriod: ({ period }, actor) => getGasPeriod(db, actor.communityId, period),
    listHomeReadings: (input, actor) => listHomeReadings(db, actor.communityId, input),
    remindGasReadings(_input, { communityId, timezone }) {
      const period = toLocalPeriod(clock.now(), timezone);
      return sendReminders(communityId, listHomesWithoutReading(db, communityId, period), () => ({
        type: 'gasReminder',
        period,
      }));
    },
    exportGasReadings: ({ period }, actor) =>
      createReadingsFile(period, listAllHomeReadings(db, actor.communityId, period)),
  };
}
