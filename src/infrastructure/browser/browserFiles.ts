import type { DocumentKind, Files, Photos, PickedFile } from '../../domain/files';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  spreadsheet: '.xlsx,.csv,.tsv,.txt',
  pdf: '.pdf',
};

function openFileChooser(options: { accept: string; multiple?: boolean }): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          name: file.name,
          sizeBytes: file.size,
          previewUri: URL.createObjectURL(file),
          formPart: file,
        })),
      );
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFiles: Files = {
  pickDocument: async kind => (await openFileChooser({ accept: ACCEPTED_TYPES[kind] }))[0] ?? null,
  async saveFile({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};

export const browserPhotos: Photos = {
  pickPhotos: maxCount =>
    openFileChooser({ accept: 'image/jpeg,image/png,image/webp', multiple: maxCount > 1 }),
};
