import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MessageDialog } from '../../components/MessageDialog';
import { Panel } from '../../components/Panel';
import { SuffixedNumber } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { DISPLAY_PADDING, type DisplayLayout } from '../../presentation/displayLayout';
import { fitValueSize, getValueWidthInEm } from '../../presentation/metrics';
import { estimateTextHeight, estimateTextWidth } from '../../presentation/textFit';
import { BORDER_WIDTH, MIN_TEXT_SIZE, SPACE } from '../../presentation/tokens';

interface DisplayPanelProps {
  layout: DisplayLayout;
  /** The typed number. While it is empty, `placeholder` is shown. */
  text: string;
  suffix: string;
  placeholder: string;
  /** Replaces all other content, so that no control moves. If it cannot fit, it opens a dialog. */
  error?: { message: string; onClose: () => void };
  accessory?: ReactNode;
  testID: string;
}

function DisplayNumber({ layout, text, suffix, testID }: DisplayPanelProps): ReactElement {
  const lineWidth = layout.contentBox.width - SPACE.sm;
  // An overlong number takes width from the suffix, so that both stay on one line.
  const maxWidth = lineWidth - estimateTextWidth(suffix, MIN_TEXT_SIZE);
  const numberWidth = fitValueSize(text, layout.numberSize, maxWidth) * getValueWidthInEm(text);
  return (
    <SuffixedNumber
      testID={testID}
      text={text}
      preferredSize={layout.numberSize}
      maxWidth={maxWidth}
      suffix={suffix}
      suffixBox={{ width: lineWidth - numberWidth }}
    />
  );
}

function DisplayError({
  layout,
  error,
}: Required<Pick<DisplayPanelProps, 'layout' | 'error'>>): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const { width, height } = layout.contentBox;
  if (estimateTextHeight(error.message, MIN_TEXT_SIZE, width) > height) {
    return <MessageDialog title={t`Not saved yet`} {...error} />;
  }
  return (
    <AppText role="alert" variant="label" color={palette.error} fitBox={layout.contentBox}>
      {error.message}
    </AppText>
  );
}

function DisplayBody(props: DisplayPanelProps): ReactElement {
  const { layout } = props;
  const { palette } = useAppearance();
  return (
    <>
      {props.text === '' ? (
        <AppText variant="label" color={palette.secondaryText} fitBox={layout.contentBox}>
          {props.placeholder}
        </AppText>
      ) : (
        <DisplayNumber {...props} />
      )}
      {layout.accessoryPosition !== 'hidden' && props.accessory}
    </>
  );
}

/** Shows and announces what the keypad has typed. Its height never changes. */
export function DisplayPanel(props: DisplayPanelProps): ReactElement {
  const { layout, error } = props;
  const { palette } = useAppearance();
  useAnnouncement(error?.message ?? props.text);
  return (
    <Panel
      style={[
        styles.panel,
        layout.accessoryPosition === 'beside' ? styles.row : styles.column,
        { height: layout.contentBox.height + 2 * BORDER_WIDTH },
        error && { borderColor: palette.error },
      ]}
    >
      {error ? <DisplayError layout={layout} error={error} /> : <DisplayBody {...props} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0, paddingHorizontal: DISPLAY_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { alignItems: 'flex-start', justifyContent: 'center' },
});
