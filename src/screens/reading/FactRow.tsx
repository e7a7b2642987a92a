import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';

export function FactRow({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={layout.row}>
      <IconTile icon={icon} size={22} />
      <AppText>{text}</AppText>
    </View>
  );
}
