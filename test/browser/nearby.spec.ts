import { drawParcel, uploadPicture } from '../../dev/sample/pictures';
import { chooseFiles, expect, getButton, getText, openTab, pressButtons, test } from './fixtures';

const getAds = page => getButton(page, /^Ad: /);
/** Top to bottom, which in a recycled list need not be the DOM order. */
function readMerchantRows(page) {
  return page.getByRole('button', { name: /^(Near|Far) / }).evaluateAll(rows =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(row => row.textContent)
      .join(),
  );
}

async function createMerchants(server, adScreens = []) {
  const admin = await server.signIn('admin');
  await admin.api.createMerchant({
    name: 'Far tailor',
    category: 'clothing',
    coordinates: '25.0343, 121.4672',
  });
  const { id } = await admin.api.createMerchant({
    name: 'Near noodles',
    category: 'food',
    coordinates: '25.0153, 121.4672',
    phone: '02 2345 0101',
  });
  for (const screen of adScreens) {
    await admin.api.createAd({
      merchantId: id,
      screen,
      imageId: await uploadPicture(admin, drawParcel()),
      activeUntil: '2099-01-01',
    });
  }
}

async function openNearby(server, openApp, options) {
  await createMerchants(server);
  const page = await openApp('resident', options);
  await getButton(page, 'Nearby').click();
  return page;
}

test('without location permission, distances are from the community', async ({
  server,
  openApp,
}) => {
  const page = await openNearby(server, openApp);
  await expect.poll(() => readMerchantRows(page)).toMatch(/Near noodles110 m.*Far tailor2.2 km/);
  await expect(getText(page, 'Distances are from the community.')).toBeVisible();
});

test("with permission, the order follows the device's position, which is never sent", async ({
  server,
  openApp,
}) => {
  const page = await openNearby(server, openApp, {
    permissions: ['geolocation'],
    geolocation: { latitude: 25.03431, longitude: 121.46721 },
  });
  await expect.poll(() => readMerchantRows(page)).toMatch(/Far tailor0 m.*Near noodles2.1 km/);
  const requestedUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  expect(requestedUrls.filter(url => url.includes('merchants'))).toEqual([
    `${server.url}/merchants`,
  ]);
});

test('an empty category says so', async ({ server, openApp }) => {
  const page = await openNearby(server, openApp);
  await openTab(page, 'Housing');
  await expect(getText(page, 'No nearby merchants in this category')).toBeVisible();
});

test("an admin's ad appears on Home and opens its merchant", async ({ server, openApp }) => {
  await createMerchants(server);
  const [admin, resident] = await Promise.all([openApp('admin'), openApp('resident')]);
  await openTab(admin, 'Office');
  await pressButtons(admin, 'Ads', 'Add an ad');
  await admin.getByRole('radio', { name: 'Near noodles' }).click();
  await chooseFiles(admin, 'Add a photo', await drawParcel());
  await getButton(admin, 'Save').click();
  await getAds(resident).click();
  await expect(getButton(resident, '02 2345 0101')).toBeVisible();
});

test('ads appear on Home and Nearby, and not on the Fees or Call screens', async ({
  server,
  openApp,
}) => {
  await createMerchants(server, ['home', 'nearby']);
  const page = await openApp('resident');
  const steps = [
    ['Nearby', 1],
    ['Back', 1],
    ['Fees', 0],
    ['Back', 1],
    ['Call the guard', 0],
  ];
  for (const [buttonName, adCount] of steps) {
    await getButton(page, buttonName).click();
    await expect(getAds(page)).toHaveCount(adCount);
  }
});
