import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { LargeNumber } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { BORDER_WIDTH, MIN_VALUE_SIZE, SPACE } from '../../presentation/tokens';

const ROW_TO_WINDOW_HEIGHT = 0.125;
const ROW_HEIGHT_IN_EM = 1.35;
const NUMBER_WIDTH_FRACTION = 0.62;

interface LimitDisplayProps {
  label: string;
  text: string;
}

/** Its size depends only on the window, so the keys stay in view and never move. */
export function LimitDisplay({ label, text }: LimitDisplayProps): ReactElement {
  const { t } = useLingui();
  const { palette, windowHeight, readableWidth, isLandscapePhone } = useAppearance();
  const formatter = useFormatter();
  const { unitSymbol } = formatter;
  const displayedText = formatter.localizeDecimal(text);
  useAnnouncement(label);
  useAnnouncement(displayedText);

  const height = Math.round(
    Math.max(windowHeight * ROW_TO_WINDOW_HEIGHT, MIN_VALUE_SIZE * ROW_HEIGHT_IN_EM),
  );
  const width = isLandscapePhone ? readableWidth / 2 : readableWidth;
  const innerWidth = width - 2 * (SPACE.md + BORDER_WIDTH);
  const numberWidth = innerWidth * NUMBER_WIDTH_FRACTION;
  return (
    <View style={isLandscapePhone && styles.row}>
      <View style={[styles.centered, { width, height }]}>
        <Heading fitBox={{ width, height }}>{label}</Heading>
      </View>
      <Panel testID="limit-display" style={[styles.centered, styles.panel, { width, height }]}>
        {text === '' ? (
          <AppText variant="label" color={palette.secondaryText} fitBox={{ width: innerWidth }}>
            {t`Type it in ${unitSymbol}`}
          </AppText>
        ) : (
          <View accessible style={[styles.row, styles.value]}>
            <LargeNumber
              text={displayedText}
              preferredSize={height / ROW_HEIGHT_IN_EM}
              maxWidth={numberWidth}
            />
            <AppText
              variant="label"
              color={palette.secondaryText}
              fitBox={{ width: innerWidth - numberWidth - SPACE.sm }}
            >
              {unitSymbol}
            </AppText>
          </View>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centered: { justifyContent: 'center' },
  panel: { paddingHorizontal: SPACE.md, paddingVertical: 0 },
  value: { alignItems: 'baseline', gap: SPACE.sm },
});
