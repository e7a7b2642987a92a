import { sum } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance';
import { scaleTextSize } from '../presentation/metrics';
import { estimateTextHeight } from '../presentation/textFit';
import { BORDER_WIDTH, RADIUS, SPACE, TEXT_VARIANTS } from '../presentation/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText, Heading } from './AppText';
import { AvailableWidthContext } from './AvailableWidth';
import { layout } from './layoutStyles';
import { ModalLayer } from './ModalLayer';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

const MAX_WIDTH = 480;

export interface DialogContentProps {
  title: string;
  message: string;
  /** Scrolls with the message, after it. */
  children?: ReactNode;
  /** Fixes the buttons' positions, counted from the last one, for a sequence of dialogs. */
  isBottomAligned?: boolean;
}

interface DialogFrameProps extends DialogContentProps {
  buttons: ActionButtonProps[];
  /** Called by the system's back action. */
  onClose: () => void;
}

/** A tap outside does not close it, because stray taps are common. */
export function DialogFrame(props: DialogFrameProps): ReactElement {
  const { title, message } = props;
  const { palette, gutter, textScale, readableWidth, controlHeight, windowHeight } =
    useAppearance();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title} ${message}`);
  const width = Math.min(readableWidth, MAX_WIDTH * textScale);
  const scrimStyle = {
    paddingTop: insets.top + gutter,
    paddingBottom: insets.bottom + gutter,
    backgroundColor: palette.scrim,
  };
  const textWidth = width - 2 * (gutter + BORDER_WIDTH);
  const buttonHeight = controlHeight + SPACE.xs;
  const reservedHeight = sum([
    scrimStyle.paddingTop + scrimStyle.paddingBottom,
    2 * (gutter + BORDER_WIDTH) + 3 * SPACE.sm,
    estimateTextHeight(title, scaleTextSize(TEXT_VARIANTS.title.size, textScale), textWidth),
    props.buttons.length * (buttonHeight + SPACE.sm),
  ]);
  // A lone message shrinks to stay in view. Longer content scrolls at full size.
  const messageBox = props.children
    ? undefined
    : { width: textWidth, height: windowHeight - reservedHeight };
  return (
    <ModalLayer title={title} onClose={props.onClose}>
      <View style={[styles.scrim, scrimStyle]}>
        <View style={layout.fill} />
        <AvailableWidthContext value={width}>
          <Panel style={[styles.dialog, { width }]}>
            <ScrollView
              key={title}
              tabIndex={0}
              persistentScrollbar
              contentContainerStyle={styles.text}
            >
              <Heading variant="title">{title}</Heading>
              <AppText fitBox={messageBox}>{message}</AppText>
              {props.children}
            </ScrollView>
            {props.buttons.map((button, index) => (
              <ActionButton
                // Counted from the end, so that focus stays on Cancel when a button is added above it.
                key={props.buttons.length - index}
                {...button}
                fitWidth={textWidth}
                style={{ height: buttonHeight }}
              />
            ))}
          </Panel>
        </AvailableWidthContext>
        {!props.isBottomAligned && <View style={styles.bottomSpacer} />}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
  // Keeps the buttons above the keypad, where the double-tap guard would ignore the next digit.
  bottomSpacer: { flex: 6 },
  dialog: { flexShrink: 1, borderRadius: RADIUS.hero },
  text: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
