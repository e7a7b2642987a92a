import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AvailableWidthContext, useAvailableWidth } from '../../../components/AvailableWidth';
import { layout } from '../../../components/layoutStyles';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppearance } from '../../../context/appearance';
import { getCellWidth } from '../../../presentation/metrics';
import { SPACE } from '../../../presentation/tokens';
import { Banner, BannerButton, BannerText } from '../Banner';
import { useFilterSummary, type FilterResult } from './useFilterSummary';

/** The text of each of its two children fits half of the row. */
function SplitRow({ children }: PropsWithChildren): ReactElement {
  const halfWidth = getCellWidth(useAvailableWidth(), 2, SPACE.sm);
  return (
    <AvailableWidthContext value={halfWidth}>
      <View style={layout.row}>{children}</View>
    </AvailableWidthContext>
  );
}

/** Always pinned, so that a search is never mistaken for lost readings. */
export function FilterBanner(props: FilterResult & { onClear: () => void }): ReactElement {
  const { t } = useLingui();
  const { isNarrow, isStacked, isLandscapePhone } = useAppearance();
  const areDetailsBelow = isLandscapePhone ? isStacked : isNarrow;
  const { title, pinnedDetails, scrollingDetails } = useFilterSummary(props);
  useAnnouncement([title, ...pinnedDetails, ...scrollingDetails].join('. '));
  const details = pinnedDetails.length > 0 && (
    <BannerText>{pinnedDetails.join(isLandscapePhone ? ' · ' : '\n')}</BannerText>
  );
  return (
    <Banner role="status">
      <SplitRow>
        <View style={[styles.text, layout.fill, isLandscapePhone && styles.oneLine]}>
          <BannerText variant="label">{title}</BannerText>
          {!areDetailsBelow && details}
        </View>
        <BannerButton
          label={t({ message: 'Clear', comment: 'Ends the search' })}
          onPress={props.onClear}
        />
      </SplitRow>
      {areDetailsBelow && <View style={styles.text}>{details}</View>}
    </Banner>
  );
}

/** The details that `FilterBanner` has no room for. */
export function FilterOverflow(props: FilterResult): ReactElement[] {
  return useFilterSummary(props).scrollingDetails.map((detail) => (
    <AppText key={detail}>{detail}</AppText>
  ));
}

const styles = StyleSheet.create({
  text: { paddingVertical: 2 },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});
