import { useLingui } from '@lingui/react';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppearance } from '../context/appearance';
import { expandUnitSymbols } from '../presentation/accessibilityText';
import { MIN_TARGET_SIZE } from '../presentation/tokens';
import { isInsideDoubleTapGuard, startDoubleTapGuard, stopDoubleTapGuard } from './DoubleTapGuard';
import { layout } from './layoutStyles';

export interface PressTargetProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Set where a quick second tap is intended, as on a keypad. */
  isRepeatable?: boolean;
  /** The label rewords a whole card, so it goes on the content, which then names the control. */
  isSummary?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of every control: minimum size, accessibility label, pressed state and focus ring. */
export function PressTarget(props: PressTargetProps): ReactElement {
  const {
    accessibilityLabel,
    onPress,
    role = 'button',
    isDisabled,
    isRepeatable,
    isSummary,
    style,
  } = props;
  const { palette } = useAppearance();
  const expandedLabel = expandUnitSymbols(accessibilityLabel, useLingui().i18n);
  const [isFocused, setIsFocused] = useState(false);
  // iOS draws its own keyboard focus ring; Android's default highlight is too faint.
  const focusHandlers = Platform.OS === 'android' && {
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return (
    <Pressable
      {...focusHandlers}
      role={role}
      // The name matches the visible text, for voice control; the hint spells out a unit symbol.
      aria-label={isSummary ? undefined : accessibilityLabel}
      accessibilityHint={
        isSummary || expandedLabel === accessibilityLabel ? undefined : expandedLabel
      }
      aria-checked={props.isChecked}
      disabled={isDisabled}
      testID={props.testID}
      onPress={(event) => {
        if (isInsideDoubleTapGuard(event)) return;
        if (isRepeatable) stopDoubleTapGuard();
        else startDoubleTapGuard(event);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        isSummary ? layout.grow : style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        isFocused && [styles.focused, { outlineColor: palette.text }],
      ]}
    >
      {isSummary ? (
        <View role="group" aria-label={expandedLabel} collapsable={false} style={style}>
          {props.children}
        </View>
      ) : (
        props.children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, maxWidth: '100%' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  focused: { outlineWidth: 3, outlineStyle: 'solid' },
});
