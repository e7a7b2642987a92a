import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance';
import { RADIUS, SPACE } from '../presentation/tokens';
import { wording } from '../presentation/wording';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText, Heading } from './AppText';
import { ModalLayer } from './ModalLayer';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

const MAX_WIDTH = 480;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Puts Cancel where a preceding dialog had its confirm button, focus included. */
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A tap outside does not close it, because stray taps are common. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = wording.cancel, isCancelFirst } = props;
  const { palette, gutter, textScale } = useAppearance();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title} ${message}`);
  const confirm: ActionButtonProps = {
    kind: 'primary',
    textVariant: 'heading',
    label: confirmLabel,
    onPress: props.onConfirm,
  };
  const cancel: ActionButtonProps = { label: cancelLabel, onPress: props.onCancel };
  const margins = {
    paddingHorizontal: gutter,
    paddingTop: insets.top + gutter,
    paddingBottom: insets.bottom + gutter,
  };
  return (
    <ModalLayer title={title} onClose={props.onCancel}>
      <View style={[styles.scrim, margins, { backgroundColor: palette.scrim }]}>
        <Panel style={[styles.dialog, { maxWidth: MAX_WIDTH * textScale }]}>
          <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.text}>
            <Heading variant="title">{title}</Heading>
            <AppText>{message}</AppText>
          </ScrollView>
          <ActionButton {...(isCancelFirst ? cancel : confirm)} />
          <ActionButton {...(isCancelFirst ? confirm : cancel)} />
        </Panel>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', flexShrink: 1, borderRadius: RADIUS.hero },
  text: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
