import { DAY_MS, RING_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import sharp from 'sharp';
import { SAMPLE_LOGINS } from '../../dev/sample/logins';
import {
  expect,
  getButton,
  getText,
  openTab,
  pressButtons,
  ringSampleHome,
  test,
} from './fixtures';
import { expectVideo } from './media';

/** Rings the sample home from a panel whose camera shows plain magenta, and lets it time out. */
async function missVisitor(server, openApp) {
  const panel = await openApp('panel');
  await panel.evaluate(() => {
    const context = document.createElement('canvas').getContext('2d');
    context.fillStyle = '#FF00FF';
    setInterval(() => context.fillRect(0, 0, 300, 150), 50);
    navigator.mediaDevices.getUserMedia = async ({ video }) =>
      video ? context.canvas.captureStream() : new MediaStream();
  });
  await ringSampleHome(panel);
  const resident = await server.signIn('resident');
  const getPictureId = async () => (await resident.api.listDoorEvents({})).items[0]?.pictureId;
  await expect.poll(getPictureId).toBeTruthy();
  server.clock.advanceBy(RING_TIMEOUT_MS);
  return { panel, resident, picture: { id: await getPictureId() } };
}

test("the picture in a missed call is the panel's video", async ({ server, openApp }) => {
  await missVisitor(server, openApp);
  const page = await openApp('resident');
  await openTab(page, 'Inbox');
  await getButton(page, /Missed call/).click();
  const source = await getButton(page, 'Picture of the visitor').locator('img').getAttribute('src');
  const { channels } = await sharp(Buffer.from(source.split(',')[1], 'base64')).stats();
  expect(channels.map(channel => Math.round(channel.mean / 255))).toEqual([1, 0, 1]);
});

test('staff can fetch the picture and a neighbour cannot', async ({ server, openApp }) => {
  const { picture } = await missVisitor(server, openApp);
  expect((await (await server.signIn('guard')).api.getAttachment(picture)).mediaType).toBe(
    'image/jpeg',
  );
  await expect((await server.signIn('neighbour')).api.getAttachment(picture)).rejects.toMatchObject(
    { code: 'notFound' },
  );
});

test('the picture is deleted after 30 days', async ({ server, openApp }) => {
  await missVisitor(server, openApp);
  const countPictures = () =>
    server.getContext().db.selectCount('SELECT count(*) AS count FROM attachment_contents');
  server.clock.advanceBy(29 * DAY_MS);
  expect(countPictures()).toBe(1);
  server.clock.advanceBy(DAY_MS);
  expect(countPictures()).toBe(0);
});

test('after no answer the guard takes over, and sees which home was rung', async ({
  server,
  openApp,
}) => {
  const [{ panel }, guard] = await Promise.all([missVisitor(server, openApp), openApp('guard')]);
  await expect(getText(panel, 'No answer')).toBeVisible();
  await getButton(panel, 'Call the guard').click();
  await expect(getText(guard, 'The visitor rang A 12F-3')).toBeVisible();
  await expectVideo(guard);
});

test('a home that cannot be reached gets the guard offered at once, and an e-mail', async ({
  server,
  openApp,
}) => {
  const [panel, guard] = await Promise.all([openApp('panel'), openApp('guard')]);
  await pressButtons(panel, /^B\b/, '5F', '5F-1');
  await expect(getText(panel, 'Ringing…')).toBeVisible();
  await getButton(panel, 'Call the guard').click();
  await expectVideo(guard);
  server.clock.advanceBy(SECOND_MS);
  expect(server.outbox.sentTexts.at(-1)).toMatchObject({
    to: SAMPLE_LOGINS.neighbour.email,
    text: expect.stringContaining('You missed a visitor'),
  });
});
