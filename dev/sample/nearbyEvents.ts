import type { AdSlot, InputOf, nearbyEndpoints } from '@menkou/contract';
import { drawAd, uploadPicture } from './pictures';
import { createEvent, type SampleActors, type SampleEvent } from './timeline';

/** Invented shops. */
const MERCHANTS: InputOf<typeof nearbyEndpoints.createMerchant>[] = [
  {
    name: '巷口豆漿',
    category: 'food',
    coordinates: '25.0147, 121.4678',
    address: '文化路 96 號',
    phone: '02 2345 0101',
    promo: '住戶早餐套餐折 10 元',
  },
  {
    name: '白雲洗衣',
    category: 'clothing',
    coordinates: '25.0131, 121.4659',
    address: '文化路 52 號',
    phone: '02 2345 0102',
    promo: '羽絨被送洗 85 折',
  },
  {
    name: '阿川牛肉麵',
    category: 'food',
    coordinates: '25.0162, 121.4685',
    address: '民生路 18 號',
    phone: '02 2345 0103',
  },
  {
    name: '順發水電行',
    category: 'housing',
    coordinates: '25.0119, 121.4691',
    address: '漢生路 7 號',
    phone: '02 2345 0104',
  },
  {
    name: '長風機車行',
    category: 'transport',
    coordinates: '25.0176, 121.4650',
    address: '民生路 131 號',
  },
  {
    name: '小樹美術教室',
    category: 'education',
    coordinates: '25.0105, 121.4638',
    address: '新站路 40 號 2 樓',
    promo: '首堂體驗免費',
  },
  {
    name: '河岸瑜珈',
    category: 'leisure',
    coordinates: '25.0231, 121.4720',
    address: '環河路 210 號',
  },
];

const ADS = [
  { screen: 'home', colors: ['#9A3412', '#FFEDD5'] },
  { screen: 'nearby', colors: ['#0E7490', '#CFFAFE'] },
] satisfies { screen: AdSlot['screen']; colors: string[] }[];

export function listNearbyEvents({ admin, getDay }: SampleActors): SampleEvent[] {
  return MERCHANTS.map((merchant, index) =>
    createEvent(-10, '14:00', async () => {
      const { id } = await admin.api.createMerchant({ ...merchant, promoUntil: getDay(21) });
      const ad = ADS[index];
      if (ad) {
        const imageId = await uploadPicture(
          admin,
          drawAd(merchant.name, merchant.promo ?? '', ad.colors),
        );
        await admin.api.createAd({
          merchantId: id,
          imageId,
          screen: ad.screen,
          activeUntil: getDay(60),
        });
      }
    }),
  );
}
