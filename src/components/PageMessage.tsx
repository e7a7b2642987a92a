import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/appearance';
import { SPACE } from '../presentation/tokens';
import { AppText, Heading } from './AppText';
import { IconTile } from './Icon';
import { Panel } from './Panel';

export interface PageMessageProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Explains why a screen has nothing to show, and what to do next. */
export function PageMessage({ icon, title, hint, children }: PageMessageProps): ReactElement {
  const { palette, isStacked, isLandscapePhone } = useAppearance();
  return (
    <Panel style={styles.panel}>
      {!isStacked && !isLandscapePhone && <IconTile icon={icon} size={40} />}
      <Heading variant="title" isCentered>
        {title}
      </Heading>
      <AppText color={palette.secondaryText} isCentered>
        {hint}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 220,
    gap: SPACE.md,
  },
});
