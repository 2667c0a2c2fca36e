import { SECOND_MS } from '@menkou/contract';
import { drawParcel, uploadPicture } from '../../../../dev/sample/pictures';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

test("a promotion and an ad last until the end of their last day in the community's zone", async () => {
  const admin = await server.signIn('admin');
  const { id } = await admin.api.createMerchant({
    name: 'Noodles',
    category: 'food',
    coordinates: '(25.01，121.46)',
    promo: '10% off',
    promoUntil: '2027-01-15',
  });
  await admin.api.createAd({
    merchantId: id,
    imageId: await uploadPicture(admin, drawParcel()),
    screen: 'nearby',
    activeUntil: '2027-01-15',
  });
  server.clock.advanceTo('2027-01-15T15:59:59Z');
  expect(await admin.api.listMerchants({})).toMatchObject({
    items: [{ promo: '10% off' }],
    ad: { merchantId: id },
  });
  server.clock.advanceBy(SECOND_MS);
  expect(await admin.api.listMerchants({})).toMatchObject({ items: [{ promo: null }], ad: null });
});

test('an ad needs no merchant', async () => {
  const admin = await server.signIn('admin');
  const imageId = await uploadPicture(admin, drawParcel());
  await admin.api.createAd({ imageId, screen: 'home', activeUntil: '2099-01-01' });
  expect((await admin.api.getHomeOverview({})).ad).toMatchObject({ imageId, merchantId: null });
});
