import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { SPACE } from '../../presentation/tokens';

export interface StatementProps {
  title: string;
  message?: string;
  isError?: boolean;
  children?: ReactNode;
}

/** The first panel of a step. It is announced, because steps change without navigation. */
export function StatementPanel({
  title,
  message,
  isError,
  children,
}: StatementProps): ReactElement {
  const { palette } = useAppearance();
  useAnnouncement(message ? `${title} ${message}` : title);
  return (
    <Panel style={isError && { borderColor: palette.error }}>
      <View role={isError ? 'alert' : 'status'} style={styles.text}>
        <Heading color={isError ? palette.error : palette.heading}>{title}</Heading>
        {message ? <AppText>{message}</AppText> : null}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACE.sm },
});
