import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { MAX_REPORT_DAY_COUNT } from '../../domain/dayCountInput';
import type { ReportRangeError, ResolvedRange } from '../../domain/reportRange';
import { getRecentDaysRange } from '../../domain/timeline';
import { estimateTextHeight } from '../../presentation/textFit';

const ERROR_MESSAGES: Record<ReportRangeError, MessageDescriptor> = {
  empty: msg`Type a number from 1 to ${MAX_REPORT_DAY_COUNT}.`,
  notNumeric: msg`Use digits only, from 1 to ${MAX_REPORT_DAY_COUNT}.`,
  notInteger: msg`Use whole days, from 1 to ${MAX_REPORT_DAY_COUNT}.`,
  tooSmall: msg`Too few days. Type 1 to ${MAX_REPORT_DAY_COUNT}.`,
  tooLarge: msg`Too many days. Type 1 to ${MAX_REPORT_DAY_COUNT}.`,
  startTooOld: msg`A report holds at most ${MAX_REPORT_DAY_COUNT} days.`,
  startInFuture: msg`That date is in the future.`,
  noLastReport: msg`There is no earlier report.`,
};

interface RangeStatusProps {
  resolvedRange: ResolvedRange;
  isRangeEmpty: boolean;
}

/** Reserves the height of the longest error, so that no message moves the choices below it. */
export function RangeStatus({ resolvedRange, isRangeEmpty }: RangeStatusProps): ReactElement {
  const { dayCount, error } = resolvedRange;
  const { t } = useLingui();
  const { palette, bodyTextSize, readableWidth: width } = useAppearance();
  const formatter = useFormatter();
  const describeStart = (validDayCount: number): string => {
    const { startMs } = getRecentDaysRange(validDayCount, formatter.todayStartMs);
    const date = formatter.formatDate(startMs, 'monthDayYear');
    return isRangeEmpty ? t`No readings since ${date}` : t`Since ${date}`;
  };
  const text = error === undefined ? describeStart(dayCount) : t(ERROR_MESSAGES[error]);
  useAnnouncement(error ? text : '');
  const height = Math.max(
    ...Object.values(ERROR_MESSAGES).map((message) =>
      estimateTextHeight(t(message), bodyTextSize, width),
    ),
  );
  return (
    <View style={{ minHeight: height }}>
      {error ? (
        <AppText role="alert" variant="label" color={palette.error}>
          {text}
        </AppText>
      ) : (
        <AppText color={palette.secondaryText} fitBox={{ width, height }}>
          {text}
        </AppText>
      )}
    </View>
  );
}
