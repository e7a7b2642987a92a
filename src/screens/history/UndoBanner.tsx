import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layoutStyles';
import { MessageDialog } from '../../components/MessageDialog';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { clearUndo } from '../../context/undoStore';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { SPACE } from '../../presentation/tokens';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';
import { Banner, BannerButton, BannerText } from './Banner';
import { useHistoryLayout } from './useHistoryLayout';

// In points per unit of text scale. With less, the buttons wrap below the text.
const MIN_TEXT_WIDTH = 140;

interface UndoBannerProps {
  deletedReading: Reading;
  onRestored: (reading: Reading) => void;
}

export function UndoBanner({ deletedReading, onRestored }: UndoBannerProps): ReactElement {
  const { t } = useLingui();
  const { commands } = useServices();
  const formatter = useFormatter();
  const { textScale } = useAppearance();
  const { isCompact } = useHistoryLayout();
  const [isErrorDismissed, setIsErrorDismissed] = useState(false);
  const [restoreReading, status, error] = useAsyncAction('history.restoreReading', async () => {
    setIsErrorDismissed(false);
    await commands.restoreReading(deletedReading);
    clearUndo();
    onRestored(deletedReading);
  });
  useReloadBlocker(true);

  const value = formatter.formatValue(deletedReading.valueMgdl);
  const title = t`Deleted ${value}`;
  const takenAtMs = getTakenAtMs(deletedReading);

  useAnnouncement(`${title}. ${formatter.formatDayAndTime(takenAtMs)}`);
  return (
    <Banner style={layout.wrappingRow}>
      <View role="status" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
        <BannerText variant="label">{title}</BannerText>
        {!isCompact && (
          <View style={styles.takenAt}>
            <BannerText>{formatter.formatDate(takenAtMs, 'monthDay')}</BannerText>
            <BannerText>{formatter.formatClockTime(takenAtMs)}</BannerText>
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <BannerButton label={t`Undo`} onPress={restoreReading} />
        <BannerButton kind="selected" label={t`Close`} onPress={clearUndo} />
      </View>
      {status === 'failed' && !isErrorDismissed && (
        <MessageDialog
          title={t`Could not undo`}
          message={t(getWriteErrorAdvice(error))}
          onClose={() => setIsErrorDismissed(true)}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  takenAt: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, maxWidth: '100%' },
});
