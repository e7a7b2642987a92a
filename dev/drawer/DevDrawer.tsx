import { useState, type CSSProperties, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FONT_FAMILY, MIN_TARGET_SIZE, MIN_TEXT_SIZE } from '../../src/presentation/tokens';
import { launchParameters } from '../browser/browserAdapters';
import { CloudControls, SampleDataControls, TextScaleControl } from './DevControls';
import { WatchFace } from './WatchFace';

const MIN_WINDOW_WIDTH = 1200;

export function DevDrawer(): ReactElement | null {
  const { width } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  if (width < MIN_WINDOW_WIDTH && !launchParameters.has('tools')) return null;
  return (
    <aside style={styles.drawer}>
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)} style={styles.toggle}>
        Dev tools
      </button>
      {isOpen && (
        <div style={styles.content}>
          <SampleDataControls />
          <TextScaleControl />
          <CloudControls />
          <WatchFace />
        </div>
      )}
    </aside>
  );
}

const styles = {
  drawer: {
    position: 'fixed',
    top: 0,
    right: 0,
    maxHeight: '100%',
    overflowY: 'auto',
    background: 'Canvas',
    fontFamily: FONT_FAMILY.medium,
  },
  toggle: {
    width: '100%',
    minHeight: MIN_TARGET_SIZE,
    fontSize: MIN_TEXT_SIZE,
    fontFamily: 'inherit',
  },
  content: { display: 'grid', gap: 8, width: 240, padding: 8 },
} satisfies Record<string, CSSProperties>;
