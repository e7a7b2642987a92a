import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageMessage } from '../../components/PageMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StorageNotice } from '../../components/StorageNotice';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { useEnvironment, useLogbookState } from '../../context/services';
import { needsCareAdvice } from '../../domain/careAdvice';
import { findLastReading } from '../../domain/timeline';
import { isLogbookEmpty } from '../../services/logbook/logbookState';
import { ImportButton } from '../import/ImportButton';
import { InterruptedImportDialog } from '../import/InterruptedImportDialog';
import { LogReadingButton } from '../LogReadingButton';
import { AddAnotherPanel } from './AddAnotherPanel';
import { ChangeCard } from './ChangeCard';
import { HomeChart } from './HomeChart';
import { HomeHeader } from './HomeHeader';
import { HomeMenu } from './HomeMenu';
import { LastReadingHero } from './LastReadingHero';
import { OptionalContent } from './OptionalContent';
import { TodayReadings } from './TodayReadings';
import { useBackDatedReading } from './useBackDatedReading';
import { useScrollReset } from './useScrollReset';

function EmptyLogbookMessage(): ReactElement {
  const { t } = useLingui();
  const { columnWidth, gutter } = useAppearance();
  return (
    <PageMessage
      icon={Droplet}
      title={t`No readings yet`}
      hint={t`Tap the red button and type the number on your meter.`}
    >
      <ImportButton kind="link" fitWidth={columnWidth - 2 * gutter} />
    </PageMessage>
  );
}

export function HomePage(): ReactElement {
  const {
    palette,
    textScale,
    isShort,
    isStacked,
    isWide,
    isSpacious,
    isLandscapePhone,
    gap,
    columnWidth,
    footerHeight,
  } = useAppearance();
  const nowMs = useEnvironment((state) => state.nowMs);
  const lastReading = useLogbookState((state) => findLastReading(state.timeline, nowMs));
  const isEmpty = useLogbookState(isLogbookEmpty);
  const backDatedReading = useBackDatedReading();
  const scrollRef = useScrollReset(`${lastReading?.id} ${backDatedReading?.id}`);
  const hasAdvice = lastReading !== undefined && needsCareAdvice(lastReading, nowMs);
  // Without the card's figures, the advice and the menu both stay in view on a small phone.
  const isCrowded =
    hasAdvice && isShort && !isStacked && (backDatedReading !== undefined || textScale > 1);

  const summary = (
    <>
      {lastReading && (
        <View>
          <LastReadingHero reading={lastReading} showsFigures={!isCrowded} />
        </View>
      )}
      {isEmpty && <EmptyLogbookMessage />}
    </>
  );
  const optionalChangeCard = (
    <OptionalContent>
      <ChangeCard />
    </OptionalContent>
  );
  // It lies where Log has Save, so that neither a second tap nor its guard can reach a digit.
  const logButton = (
    <LogReadingButton
      style={[
        { minHeight: footerHeight, boxShadow: palette.shadow },
        !isLandscapePhone && styles.tallButton,
      ]}
    />
  );
  return (
    <ScreenFrame hasTwoColumns contentGap={gap} footer={logButton} scrollRef={scrollRef}>
      {backDatedReading ? (
        <AddAnotherPanel
          savedReading={backDatedReading}
          showsWarnings={backDatedReading.id !== lastReading?.id}
        />
      ) : (
        <HomeHeader isHidden={hasAdvice && !isSpacious} />
      )}
      <StorageNotice />
      <InterruptedImportDialog />
      {isWide ? (
        <TwoColumns
          first={
            <>
              {summary}
              {isSpacious && <TodayReadings width={columnWidth} />}
            </>
          }
          second={
            <>
              <HomeMenu />
              {isSpacious ? (
                <View style={{ gap }}>
                  <ChangeCard />
                  <HomeChart width={columnWidth} />
                </View>
              ) : (
                optionalChangeCard
              )}
            </>
          }
        />
      ) : (
        <>
          {summary}
          {!isEmpty && optionalChangeCard}
          <HomeMenu />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tallButton: { height: 76 },
});
