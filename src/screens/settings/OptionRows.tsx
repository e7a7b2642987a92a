import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, IconTile } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { useAppearance } from '../../context/appearance';
import { RADIUS, SPACE } from '../../presentation/tokens';

const ICON_SIZE = 24;
const THUMB_SIZE = 26;

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
}

function RowLabel({ icon, label }: RowLabelProps): ReactElement {
  const { isStacked, iconScale } = useAppearance();
  const iconWidth = isStacked ? 0 : ICON_SIZE * iconScale + 3 * SPACE.sm;
  return (
    <View style={layout.row}>
      {!isStacked && <IconTile icon={icon} size={ICON_SIZE} />}
      <AppText variant="label" reservedWidth={iconWidth}>
        {label}
      </AppText>
    </View>
  );
}

export function LinkRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress: () => void }): ReactElement {
  const { palette } = useAppearance();
  return (
    <PressTarget
      accessibilityLabel={labelProps.label}
      onPress={onPress}
      style={[layout.wrappingRow, styles.row]}
    >
      <RowLabel {...labelProps} />
      <Icon icon={ChevronRight} color={palette.secondaryText} />
    </PressTarget>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target: the platform switch is smaller than the minimum size. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const trackStyle = {
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? palette.selected : palette.card,
    borderColor: isOn ? palette.selected : palette.controlBorder,
  } as const;
  return (
    <PressTarget
      role="switch"
      accessibilityLabel={labelProps.label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      style={[layout.wrappingRow, styles.row]}
    >
      <RowLabel {...labelProps} />
      <View style={layout.row}>
        <AppText>{isOn ? t`On` : t`Off`}</AppText>
        <View style={[styles.track, trackStyle]}>
          <View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? palette.onSelected : palette.controlBorder },
            ]}
          />
        </View>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', borderRadius: RADIUS.tile },
  track: { width: 60, padding: 3, borderWidth: 2, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
