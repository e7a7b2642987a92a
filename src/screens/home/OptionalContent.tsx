import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layoutStyles';

function FittingContent({
  maxHeight,
  children,
}: PropsWithChildren<{ maxHeight: number }>): ReactElement | null {
  const [height, setHeight] = useState(0);
  if (height > maxHeight) return null;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.content, height === 0 && styles.unmeasured]}
    >
      {children}
    </View>
  );
}

/** Fills the height that its siblings leave, and shows `children` there only if they fit whole. */
export function OptionalContent({ children }: PropsWithChildren): ReactElement {
  const [spareHeight, setSpareHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setSpareHeight(nativeEvent.layout.height)}
      style={layout.grow}
    >
      {spareHeight > 0 && (
        <FittingContent key={spareHeight} maxHeight={spareHeight}>
          {children}
        </FittingContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: 0, right: 0 },
  unmeasured: { opacity: 0 },
});
