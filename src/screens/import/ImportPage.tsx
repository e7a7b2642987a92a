import { useLingui } from '@lingui/react/macro';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { FileChoiceStep } from './FileChoiceStep';
import { setPickedFile, usePickedFileStore } from './pickedFileStore';
import { ReadingFileStep } from './ReadingFileStep';

const ImportFlow = lazy(async () => ({ default: (await import('./lazyEntry')).ImportFlow }));

export function ImportPage(): ReactElement {
  const { t } = useLingui();
  const { file, pickCount } = usePickedFileStore();
  useReloadBlocker(file !== undefined);
  useEffect(() => () => setPickedFile(undefined), []);

  if (!file) {
    return (
      <FileChoiceStep
        title={t`Choose a file of readings`}
        message={t`It can be a CSV or Excel (.xlsx) file from a meter’s app, your own spreadsheet, or a copy that Tallydrop saved.`}
      />
    );
  }
  return (
    <Suspense fallback={<ReadingFileStep />}>
      <ImportFlow key={pickCount} file={file} />
    </Suspense>
  );
}
