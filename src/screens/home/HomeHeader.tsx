import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { APP_NAME } from '../../presentation/messages';

/** A hidden header leaves its height to care advice, and keeps a heading for screen readers. */
export function HomeHeader({ isHidden }: { isHidden: boolean }): ReactElement {
  const { palette, gap, isStacked } = useAppearance();
  const formatter = useFormatter();
  if (isHidden) return <View accessible role="heading" aria-label={APP_NAME} />;
  return (
    <View style={{ paddingTop: gap }}>
      <AppText color={palette.secondaryText}>
        {formatter.formatDate(formatter.todayStartMs, isStacked ? 'monthDay' : 'weekdayMonthDay')}
      </AppText>
      <Heading variant="display">{APP_NAME}</Heading>
    </View>
  );
}
