import { ApiError } from '@menkou/contract';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 52_000_000;
const FULL_SIZE = 1600;
const THUMBNAIL_SIZE = 320;
/** JPEG, PNG and WebP. Checked first, so that no other decoder sees an upload. */
const PHOTO_SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

export interface EncodedFile {
  content: Buffer;
  thumbnail: Buffer | null;
}

/** The result is upright, and sharp drops metadata such as the GPS position. */
function resizeToJpeg(image: Buffer, maxSize: number): Promise<Buffer> {
  return sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true, failOn: 'error' })
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

export async function encodePhoto(file: Buffer): Promise<EncodedFile> {
  if (!PHOTO_SIGNATURES.test(file.toString('hex', 0, 12))) {
    throw new ApiError('unreadablePhoto');
  }
  const content = await resizeToJpeg(file, FULL_SIZE).catch(() => {
    throw new ApiError('unreadablePhoto');
  });
  return { content, thumbnail: await resizeToJpeg(content, THUMBNAIL_SIZE) };
}

export function validatePdf(file: Buffer): EncodedFile {
  if (file.toString('latin1', 0, 5) !== '%PDF-') {
    throw new ApiError('unreadablePdf');
  }
  return { content: file, thumbnail: null };
}
