import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { SuffixedNumber } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftMeridiem, getDraftTimeOfDay, type TimeDraft } from '../../domain/timeDraft';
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
  const day = formatter.formatDay(draft.dayStartMs);
  const digits = time
    ? formatter.formatClockDigits(time)
    : splitTimeDigits(draft.digits ?? '').join(':');
  const meridiem = getDraftMeridiem(draft);
  const meridiemText = meridiem ? wording.meridiems[meridiem] : '';
  const isEmpty = draft.digits === '';
  useAnnouncement(isEmpty ? day : `${day}, ${digits} ${meridiemText}`);
  return (
    <DisplayPanel hasError={hasError}>
      <View role="status" style={[layout.grow, { width: MIN_DATE_WIDTH * textScale }]}>
        <AppText variant="label" color={palette.heading}>
          {day}
        </AppText>
        {(!isStacked || isEmpty) && (
          <AppText color={palette.secondaryText}>{wording.timeEditor.timeHint}</AppText>
        )}
      </View>
      {!isEmpty && (
        <SuffixedNumber
          testID="draft-time"
          text={digits}
          suffix={meridiemText}
          preferredSize={Math.min(numberSize.preferredSize, MIN_VALUE_SIZE * textScale)}
          maxWidth={numberSize.maxWidth}
        />
      )}
    </DisplayPanel>
  );
}
