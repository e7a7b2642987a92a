import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { PageMessage } from '../../components/PageMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StorageNotice } from '../../components/StorageNotice';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { isLogbookEmpty } from '../../services/logbook/logbookState';
import { LogReadingButton } from '../LogReadingButton';
import { HomeMenu } from './HomeMenu';
import { LastReadingHero } from './LastReadingHero';

export function HomePage(): ReactElement {
  const { palette, isStacked, isLandscapePhone, isWide, isSpacious, gap } = useAppearance();
  const formatter = useFormatter();
  const lastReading = useLogbookState((state) => state.timeline[0]);
  const isEmpty = useLogbookState(isLogbookEmpty);
  const isLogPinned = isStacked || (isLandscapePhone && !isWide);
  const logButton = (
    <LogReadingButton
      style={[styles.logButton, isSpacious && styles.tallLogButton, { boxShadow: palette.shadow }]}
    />
  );
  return (
    <ScreenFrame hasTwoColumns isCompact contentGap={gap} footer={isLogPinned && logButton}>
      <View style={{ paddingTop: gap }}>
        <AppText color={palette.secondaryText}>
          {formatter.formatDate(formatter.todayStartMs, isStacked ? 'monthDay' : 'weekdayMonthDay')}
        </AppText>
        <Heading variant="display">{wording.appName}</Heading>
      </View>
      <StorageNotice />
      <TwoColumns
        first={
          <>
            {lastReading && <LastReadingHero reading={lastReading} />}
            {isEmpty && (
              <PageMessage
                icon={Droplet}
                title={wording.home.emptyTitle}
                hint={wording.home.emptyHint}
              />
            )}
          </>
        }
        second={
          <View style={[styles.actions, !isWide && { paddingTop: gap }]}>
            {!isLogPinned && logButton}
            <HomeMenu />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.sm },
  logButton: { minHeight: 76 },
  tallLogButton: { flexGrow: 1, minHeight: 180 },
});
