import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg, Text } from 'react-native-svg';
import { useAppearance } from '../../context/appearance';
import type { Drawing } from '../../presentation/chart/drawing';
import { FONT_FAMILY } from '../../presentation/tokens';

/** Hidden from screen readers: the caller describes the drawing. */
export function DrawingView({ drawing }: { drawing: Drawing }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.paths.map((path, index) => (
          <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
        {drawing.labels.map(({ text, ...position }, index) => (
          <Text
            key={index}
            {...position}
            fill={palette.secondaryText}
            fontFamily={FONT_FAMILY.medium}
            fontSize={drawing.fontSize}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
