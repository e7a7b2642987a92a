import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  role?: 'alert' | 'status';
  children?: ReactNode;
}

/** An announced message, followed by whatever resolves it. */
export function Notice({ message, role = 'alert', children }: NoticeProps): ReactElement {
  const { palette, isStacked } = useAppearance();
  const isAlert = role === 'alert';
  useAnnouncement(message);
  return (
    <Panel style={[{ padding: SPACE.md }, isAlert && { borderColor: palette.error }]}>
      <View role={role} style={layout.row}>
        {isAlert && !isStacked && <Icon icon={CircleAlert} color={palette.error} />}
        <AppText variant="label" color={isAlert ? palette.error : palette.heading}>
          {message}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}
