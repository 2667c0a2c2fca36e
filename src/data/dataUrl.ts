import type { FileReply } from '@menkou/contract';
import { fromByteArray } from 'base64-js';

export function toDataUrl({ mediaType, bytes }: FileReply): string {
  return `data:${mediaType};base64,${fromByteArray(bytes)}`;
}
