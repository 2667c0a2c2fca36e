import { promisify } from 'node:util';
import { ApiError } from '@menkou/contract';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

const MAX_FIELD_BYTES = 200_000;

/** Reads the multipart field `file` into memory, and the other fields into `request.body`. */
export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + MAX_FIELD_BYTES) {
    throw new ApiError('fileTooLarge');
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: MAX_FIELD_BYTES };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? new ApiError('fileTooLarge') : ApiError.forField('file', 'invalid');
  }
  if (!request.file) {
    throw ApiError.forField('file', 'required');
  }
  return request.file.buffer;
}
