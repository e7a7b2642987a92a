import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageMessage } from '../../components/PageMessage';
import { useAppearance } from '../../context/appearance';
import type { Reading } from '../../domain/reading';
import { SPACE } from '../../presentation/tokens';
import { ReadingPane } from '../reading/ReadingPane';

export function SelectedReadingPane({ reading }: { reading: Reading | undefined }): ReactElement {
  const { t } = useLingui();
  const { columnWidth } = useAppearance();
  return (
    <View testID="selected-reading" style={[styles.pane, { width: columnWidth }]}>
      {reading ? (
        <ReadingPane key={reading.id} reading={reading} width={columnWidth} />
      ) : (
        <PageMessage
          icon={ClipboardList}
          title={t`Choose a reading`}
          hint={t`Tap a reading in the list to see it here.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { paddingTop: SPACE.md },
});
