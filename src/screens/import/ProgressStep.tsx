import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAppearance } from '../../context/appearance';
import { BORDER_WIDTH, RADIUS } from '../../presentation/tokens';
import type { ImportProgress } from '../../services/import/importJournal';
import { ImportFrame } from './ImportFrame';
import { StatementPanel } from './StatementPanel';

export function ProgressStep({ operation, storedCount, totalCount }: ImportProgress): ReactElement {
  const { t, i18n } = useLingui();
  const { palette } = useAppearance();
  // Leaving now would hide the outcome, and Undo with it.
  usePreventRemove(true, () => undefined);
  const title = operation === 'import' ? t`Adding readings…` : t`Removing readings…`;
  const doneCount = i18n.number(storedCount);
  return (
    <ImportFrame canCancel={false}>
      <StatementPanel title={title} message={t`Keep Tallydrop open.`}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={storedCount}
          style={[styles.track, { borderColor: palette.controlBorder }]}
        >
          <View style={{ flex: storedCount, backgroundColor: palette.link }} />
          <View style={{ flex: totalCount - storedCount }} />
        </View>
        <AppText variant="label">
          {t`${plural(totalCount, { one: `${doneCount} of # reading`, other: `${doneCount} of # readings` })}`}
        </AppText>
      </StatementPanel>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 24,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
