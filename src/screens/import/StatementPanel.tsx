import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { SPACE } from '../../presentation/tokens';

export interface StatementProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  isError?: boolean;
  children?: ReactNode;
}

/** The first panel of a step. It is announced, because steps change without navigation. */
export function StatementPanel({
  title,
  message,
  icon,
  isError,
  children,
}: StatementProps): ReactElement {
  const { palette, isStacked } = useAppearance();
  useAnnouncement(message ? `${title} ${message}` : title);
  return (
    <Panel style={isError && { borderColor: palette.error }}>
      <View role={isError ? 'alert' : 'status'} style={styles.text}>
        <View style={layout.row}>
          {icon && !isStacked && <IconTile icon={icon} />}
          <Heading color={isError ? palette.error : palette.heading}>{title}</Heading>
        </View>
        {message ? <AppText>{message}</AppText> : null}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACE.sm },
});
