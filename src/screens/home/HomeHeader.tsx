import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useAppearance } from '../../context/appearance';
import { useBackDatedSaveStore } from '../../context/backDatedSaveStore';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useLogbookState, useServices } from '../../context/services';
import { needsCareAdvice } from '../../domain/careAdvice';
import type { Reading } from '../../domain/reading';
import { APP_NAME } from '../../presentation/messages';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { SPACE } from '../../presentation/tokens';
import { openLogForSameDay } from '../navigation';

function AddAnotherPanel({ savedReading }: { savedReading: Reading }): ReactElement {
  const { t } = useLingui();
  const reading = summarizeReading(savedReading, useFormatter());
  return (
    <Panel style={{ padding: SPACE.md }}>
      <Heading variant="label">{t`Saved: ${reading}`}</Heading>
      <ActionButton
        kind="tinted"
        label={t`Add another`}
        onPress={() => openLogForSameDay(savedReading.id)}
      />
    </Panel>
  );
}

/** The date and the app's name. A back-dated save or care advice takes their height. */
export function HomeHeader({ lastReading }: { lastReading: Reading | undefined }): ReactElement {
  const { palette, gap, isStacked, isSpacious } = useAppearance();
  const formatter = useFormatter();
  const { logbook } = useServices();
  const savedId = useBackDatedSaveStore((state) => state.readingId);
  const savedReading = useLogbookState(() =>
    savedId ? logbook.getLiveReading(savedId) : undefined,
  );
  const hasAdvice = useEnvironment(
    ({ nowMs }) => lastReading && needsCareAdvice(lastReading, nowMs),
  );

  if (savedReading && Date.parse(savedReading.createdAt) >= formatter.todayStartMs) {
    return <AddAnotherPanel savedReading={savedReading} />;
  }
  if (hasAdvice && !isSpacious) return <View accessible role="heading" aria-label={APP_NAME} />;
  return (
    <View style={{ paddingTop: gap }}>
      <AppText color={palette.secondaryText}>
        {formatter.formatDate(formatter.todayStartMs, isStacked ? 'monthDay' : 'weekdayMonthDay')}
      </AppText>
      <Heading variant="display">{APP_NAME}</Heading>
    </View>
  );
}
