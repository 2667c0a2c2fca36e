import { MAX_UPLOAD_BYTES } from '@menkou/contract';
import sharp from 'sharp';
import { createUpload } from '../../../../dev/apiDevice';
import { drawParcel, uploadPicture } from '../../../../dev/sample/pictures';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

test('a photo is stored upright and without its metadata', async () => {
  const resident = await server.signIn('resident');
  const id = await uploadPicture(
    resident,
    createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { width, height, exif } = await sharp(
    Buffer.from((await resident.api.getAttachment({ id })).bytes),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
});

test.each([
  ['a web page', async () => '<html><script>alert(1)</script></html>'],
  ['an SVG image', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  [
    'a JPEG signature followed by text',
    async () => Buffer.from('\xFF\xD8\xFFnot a photo', 'latin1'),
  ],
  ['a truncated PNG', async () => (await drawParcel()).subarray(0, 2000)],
  ['a PNG of 64 megapixels', () => createImage(8000, 8000).png({ compressionLevel: 1 }).toBuffer()],
])('%s is refused as a photo', async (_description, createFile) => {
  await expectError(
    uploadPicture(await server.signIn('resident'), createFile()),
    'unreadablePhoto',
  );
});

test("someone else's upload cannot be attached to a record", async () => {
  const attachmentId = await uploadPicture(await server.signIn('resident'), drawParcel());
  await expectError(
    (await server.signIn('admin')).api.publishNotice({ kind: 'news', title: 'News', attachmentId }),
    'notFound',
  );
});

test('the server refuses a file over 5 MB', async () => {
  const file = { ...createUpload(Buffer.alloc(MAX_UPLOAD_BYTES + 1)), sizeBytes: 1 };
  await expectError(
    (await server.signIn('resident')).api.uploadAttachment({}, { file }),
    'fileTooLarge',
  );
});
