import { msg, plural } from '@lingui/core/macro';
import type { DialogContentProps } from '../../components/DialogFrame';
import type { Formatter } from '../../presentation/formatter';
import { buildCopyText, getCopyBaseName } from '../../presentation/import/copyDocument';
import type { AppServices } from '../../services/appServices';
import { isRangeIncomplete } from '../../services/logbook/logbookState';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

/** Resolves to what the user is told, or to undefined when they cancel the folder picker. */
export async function saveCopy(
  { logbook, adapters }: AppServices,
  formatter: Formatter,
): Promise<DialogContentProps | undefined> {
  await logbook.loadRecords();
  const state = logbook.store.getState();
  const count = state.timeline.length;
  if (count === 0) {
    return {
      title: formatter.formatMessage(msg`No copy was saved`),
      message: formatter.formatMessage(msg`There are no readings to save.`),
    };
  }

  const text = await buildCopyText(state.timeline, formatter);
  const savedFile = await adapters.fileExchange.saveCsvFile(getCopyBaseName(formatter), text);
  if (!savedFile) return undefined;
  const { fileName, folderName } = savedFile;
  const sentences = [
    msg`${plural(count, { one: 'It holds # reading.', other: 'It holds # readings.' })}`,
    folderName === undefined
      ? msg`It is in the folder that you chose, as ${fileName}.`
      : msg`It is in the folder “${folderName}”, as ${fileName}.`,
  ];
  if (isRangeIncomplete(state, ALL_TIME)) {
    sentences.push(msg`Some readings on this device could not be opened, and are not in the copy.`);
  }
  return {
    title: formatter.formatMessage(msg`Copy saved`),
    message: sentences.map((sentence) => formatter.formatMessage(sentence)).join(' '),
  };
}
