import { drawParcel, uploadPicture } from './pictures';
import { createEvent, type SampleActors, type SampleEvent } from './timeline';

const REPORT_LINES = Object.entries({
  管理費: 211_200,
  車位清潔費: 18_500,
  公設使用費: 4200,
  保全服務: -118_000,
  清潔服務: -42_000,
  公共水電: -28_640,
  電梯保養: -14_000,
  園藝維護: -6500,
}).map(([label, amount]) => ({ label, amount }));
const CARRIERS = ['宅配', '郵局', '網購自送'];

export function listNoticeEvents({ admin: { api } }: SampleActors): SampleEvent[] {
  return [
    createEvent(-9, '10:00', async () => {
      await api.createSchedule({
        title: '資源回收日',
        body: '今晚 7 點到 9 點在 B1 回收室，紙箱請先壓平。',
        rule: { frequency: 'weekly', weekdays: [2, 5], monthDay: 1, time: '18:00' },
      });
      await api.createSchedule({
        title: '瓦斯抄表提醒',
        body: '請在月底前回報本月度數。',
        rule: { frequency: 'monthly', weekdays: [], monthDay: 25, time: '09:00' },
      });
    }),
    createEvent(-8, '15:20', () =>
      api.publishNotice({
        kind: 'announcement',
        title: '走廊與梯間請勿堆放物品',
        body: '消防安檢將於月底進行。鞋櫃、腳踏車與雨傘架請移入室內，保持逃生動線暢通。',
      }),
    ),
    createEvent(-5, '11:30', () =>
      api.publishNotice({
        kind: 'report',
        title: '上月財務收支報表',
        body: '憑證正本可於上班時間至管理室查閱。',
        reportLines: REPORT_LINES,
      }),
    ),
    createEvent(-2, '16:00', () =>
      api.publishNotice({
        kind: 'news',
        title: '中庭二手市集開放報名',
        body: '月底週六下午在中庭舉辦，每戶可登記一個攤位，請至管理室報名。',
      }),
    ),
    createEvent(-1, '09:10', () =>
      api.publishNotice({
        kind: 'announcement',
        title: '下週三清洗水塔，9:00–15:00 停水',
        body: 'A、B 兩棟將進行半年一次的水塔清洗。\n\n請提前儲水，並關閉濾水器與熱水器。復水後請先讓水流 1 到 2 分鐘再使用。',
      }),
    ),
  ];
}

export function listDeskEvents({ guard, householdId, otherHomes }: SampleActors): SampleEvent[] {
  const { api } = guard;
  return [
    createEvent(-4, '10:24', async () => {
      const { id } = await api.logParcel({
        householdId,
        kind: 'registered',
        recipient: '陳柏翰',
        carrier: '郵局',
      });
      await api.handOverParcels({ parcelIds: [id], collectedBy: '陳柏翰' });
    }),
    createEvent(-2, '20:30', () =>
      api.sendMessage({
        householdId,
        title: '您的車燈沒關',
        body: '巡邏時看到 B2-17 車位的車內燈還亮著。',
      }),
    ),
    ...otherHomes.slice(0, 5).map((home, index) =>
      createEvent(-1, `15:1${index}`, () =>
        api.logParcel({
          householdId: home.id,
          kind: index === 1 ? 'registered' : 'parcel',
          carrier: CARRIERS[index % CARRIERS.length],
        }),
      ),
    ),
    createEvent(0, '00:00', async () => {
      await api.logParcel({
        householdId,
        kind: 'chilled',
        recipient: '林雅婷',
        carrier: '低溫宅配',
        trackingNumber: '9071-2284-5530',
        photoId: await uploadPicture(guard, drawParcel()),
      });
      await api.logVisitor({ householdId, name: '周師傅', purpose: '冷氣保養' });
    }),
  ];
}
