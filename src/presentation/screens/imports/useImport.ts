import type { ColumnIndexes, ImportKind, ImportPreview } from '@menkou/contract';
import { useState } from 'react';
import type { PickedFile } from '../../../domain/files';
import { useAction } from '../../hooks/useAction';
import { useMenkouApp, useStores } from '../../providers/contexts';

interface ImportChoices {
  file: PickedFile;
  sheet?: string;
  columns: ColumnIndexes;
  approvedRows: number[];
}

export interface PendingImport extends ImportChoices {
  preview: ImportPreview;
}

/** The server keeps nothing between steps: each one sends the file again with the choices so far. */
export function useImport(kind: ImportKind) {
  const { office } = useStores();
  const { files } = useMenkouApp().platform;
  const { runAction, isPending } = useAction();
  const [pending, setPending] = useState<PendingImport | null>(null);

  function sendFile({ file, sheet, columns, approvedRows }: ImportChoices, commit: boolean) {
    return office.importFile(
      {
        kind,
        commit,
        sheet,
        columns: JSON.stringify(columns),
        approvedRows: JSON.stringify(approvedRows),
      },
      { file },
    );
  }

  async function loadPreview(choices: ImportChoices): Promise<void> {
    setPending({ ...choices, preview: await sendFile(choices, false) });
  }

  return {
    pending,
    isPending,
    chooseFile: () =>
      runAction(async () => {
        const file = await files.pickDocument('spreadsheet');
        return file && loadPreview({ file, columns: {}, approvedRows: [] });
      }),
    changeChoices: (choices: ImportChoices) => runAction(() => loadPreview(choices)),
    commitImport: (choices: ImportChoices) => sendFile(choices, true),
  };
}
