import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { estimateTextWidth } from '../presentation/textFit';
import { Heading } from './AppText';
import { layout } from './layoutStyles';

const BACK_ICON_WIDTH = 32;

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
    return (
      <View style={styles.header}>
        {leadingAction}
        <View
          {...(isTitleOptional && { accessible: true, role: 'heading', 'aria-label': title })}
          style={styles.spacer}
        />
        {trailingAction}
      </View>
    );
  }

  // Equal slots on both sides centre the title.
  const minWidth = Math.max(
    estimateTextWidth(t`Cancel`, bodyTextSize),
    estimateTextWidth(t`Back`, bodyTextSize) + BACK_ICON_WIDTH * iconScale,
  );
  return (
    <View style={styles.header}>
      <View style={[styles.leading, { minWidth }]}>{leadingAction}</View>
      <View style={layout.fill}>
        <Heading
          variant="title"
          isCentered
          fitBox={{ width: readableWidth - 2 * minWidth, height: controlHeight }}
        >
          {title}
        </Heading>
      </View>
      <View style={[styles.trailing, { minWidth }]}>{trailingAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1, alignSelf: 'stretch' },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
