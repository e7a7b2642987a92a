import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { MessageDialog } from '../../components/MessageDialog';
import { Panel } from '../../components/Panel';
import { OneLineValue } from '../../components/ReadingValue';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { DISPLAY_PADDING, type DisplayLayout } from '../../presentation/displayLayout';
import { estimateTextHeight } from '../../presentation/textFit';
import { BORDER_WIDTH, MIN_TEXT_SIZE } from '../../presentation/tokens';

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
        <OneLineValue
          testID={props.testID}
          text={props.text}
          suffix={props.suffix}
          preferredSize={layout.numberSize}
          maxWidth={layout.contentBox.width}
        />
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
