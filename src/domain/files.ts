import type { FileReply } from '@menkou/contract';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** What the platform's FormData takes: a Blob in a browser, `{ uri, name, type }` on a phone. */
  formPart: object;
}

export type DocumentKind = 'spreadsheet' | 'pdf';

export interface Files {
  /** Resolves null when the person cancels. */
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
  /** Downloads the file in a browser, and opens the share sheet on a phone. */
  saveFile(file: FileReply): Promise<void>;
}
