import { useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { setPickedFile } from './pickedFileStore';

/** Returns a function that opens the system's file picker and publishes the picked file. */
export function usePickFile(onPick?: () => void): () => void {
  const { fileExchange } = useServices().adapters;
  const [pickFile] = useAsyncAction('import.pickFile', async () => {
    const file = await fileExchange.pickFile();
    if (!file) return;
    setPickedFile(file);
    onPick?.();
  });
  return pickFile;
}
