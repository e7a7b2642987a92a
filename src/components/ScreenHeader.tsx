import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import {
  estimateMinLineWidth,
  estimateTextHeight,
  estimateTextWidth,
} from '../presentation/textFit';
import { MIN_TEXT_SIZE } from '../presentation/tokens';
import { estimateMinButtonWidth } from './ActionButton';
import { Heading } from './AppText';
import { AvailableWidthContext } from './AvailableWidth';
import { layout } from './layoutStyles';

const BACK_ICON_WIDTH = 32;
const TRAILING_WIDTH_FRACTION = 0.48;

interface ScreenHeaderProps {
  title: string;
  leadingAction: ReactNode;
  trailingAction: ReactNode;
  isTitleOptional: boolean | undefined;
}

/** Its height is that of one control, whatever the title. */
export function ScreenHeader({
  title,
  leadingAction,
  trailingAction,
  isTitleOptional,
}: ScreenHeaderProps): ReactElement {
  const { t } = useLingui();
  const { isStacked, bodyTextSize, iconScale, readableWidth, controlHeight } = useAppearance();
  if (isStacked) {
    const maxTrailingWidth = trailingAction ? readableWidth * TRAILING_WIDTH_FRACTION : 0;
    return (
      <View style={[styles.header, { minHeight: controlHeight }]}>
        <AvailableWidthContext value={readableWidth - maxTrailingWidth}>
          {leadingAction}
        </AvailableWidthContext>
        <View
          {...(isTitleOptional && { accessible: true, role: 'heading', 'aria-label': title })}
          style={styles.spacer}
        />
        <AvailableWidthContext value={maxTrailingWidth}>{trailingAction}</AvailableWidthContext>
      </View>
    );
  }

  const leadingWidth = Math.max(
    estimateTextWidth(t`Cancel`, bodyTextSize),
    estimateTextWidth(t`Back`, bodyTextSize) + BACK_ICON_WIDTH * iconScale,
  );
  // Equal slots on both sides centre the title. A title that needs more takes the trailing one's.
  const centeredWidth = readableWidth - 2 * leadingWidth;
  const fitsCentered =
    estimateMinLineWidth([title]) <= centeredWidth &&
    estimateTextHeight(title, MIN_TEXT_SIZE, centeredWidth) <= controlHeight;
  const minTrailingWidth = trailingAction
    ? estimateMinButtonWidth([t`More`], iconScale, bodyTextSize)
    : 0;
  const trailingWidth = fitsCentered ? Math.max(leadingWidth, minTrailingWidth) : minTrailingWidth;
  const titleWidth = readableWidth - leadingWidth - trailingWidth;
  const fitsOneLine = estimateTextWidth(title, MIN_TEXT_SIZE) <= titleWidth;
  return (
    <View style={styles.header}>
      <View style={[styles.leading, { minWidth: leadingWidth }]}>{leadingAction}</View>
      <View style={layout.fill}>
        <Heading
          variant="title"
          isCentered
          fitBox={{ width: titleWidth, height: fitsOneLine ? undefined : controlHeight }}
        >
          {title}
        </Heading>
      </View>
      <View style={[styles.trailing, { minWidth: trailingWidth }]}>
        <AvailableWidthContext value={Math.ceil(trailingWidth)}>
          {trailingAction}
        </AvailableWidthContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1, alignSelf: 'stretch' },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
