import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { LargeNumber } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftTimeOfDay, type TimeDraft } from '../../domain/timeDraft';
import { splitTimeDigits } from '../../domain/timeInput';
import { MIN_VALUE_SIZE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { DisplayPanel, useDisplayLayout } from './DisplayPanel';

const MIN_DATE_WIDTH = 120;

export function TimeDisplay({
  draft,
  hasError,
}: {
  draft: TimeDraft;
  hasError: boolean;
}): ReactElement {
  const { palette, textScale, isStacked } = useAppearance();
  const formatter = useFormatter();
  const { numberSize } = useDisplayLayout();
  const time = getDraftTimeOfDay(draft);
  return (
    <DisplayPanel hasError={hasError}>
      <View
        role="status"
        aria-live="polite"
        style={[layout.grow, { width: MIN_DATE_WIDTH * textScale }]}
      >
        <AppText variant="label" color={palette.heading}>
          {formatter.formatDay(draft.dayStartMs)}
        </AppText>
        {(!isStacked || draft.digits === '') && (
          <AppText color={palette.secondaryText}>{wording.timeEditor.timeHint}</AppText>
        )}
      </View>
      {draft.digits !== '' && (
        <LargeNumber
          testID="draft-time"
          text={
            time ? formatter.formatClockDigits(time) : splitTimeDigits(draft.digits ?? '').join(':')
          }
          preferredSize={Math.min(numberSize.preferredSize, MIN_VALUE_SIZE * textScale)}
          maxWidth={numberSize.maxWidth}
        />
      )}
    </DisplayPanel>
  );
}
