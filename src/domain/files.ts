import type { FileReply } from '@menkou/contract';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A URI that Image can show, for a photo. */
  previewUri?: string;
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

export interface Photos {
  /** May return more than `maxCount` where the system's picker has no limit. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Absent in a browser, whose file chooser offers the camera itself. */
  takePhoto?(): Promise<PickedFile[]>;
}
