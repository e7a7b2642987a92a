import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { FooterButton } from '../../components/FooterButton';
import { PageMessage } from '../../components/PageMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useSettings } from '../../context/services';
import { TARGET_LIMITS } from '../../domain/targetInput';
import { LimitRow } from './LimitRow';
import { RemoveTargetsButton } from './RemoveTargetsButton';

export function TargetsPage(): ReactElement {
  const { t } = useLingui();
  const { palette, gap } = useAppearance();
  const targets = useSettings((settings) => settings.targets);
  return (
    <ScreenFrame
      title={t`My doctor's targets`}
      leadingAction={<BackButton />}
      contentType={targets ? 'controls' : 'text'}
      footer={
        !targets && (
          <FooterButton
            label={t`Enter targets`}
            onPress={() => router.navigate('/target-editor')}
          />
        )
      }
    >
      {targets ? (
        <View style={{ gap }}>
          {TARGET_LIMITS.map((limit) => (
            <LimitRow key={limit} limit={limit} valueMgdl={targets[limit]} />
          ))}
        </View>
      ) : (
        <PageMessage
          icon={Target}
          title={t`Targets are off`}
          hint={t`If your doctor gave you a lower limit and upper limits for before and after meals, enter them here. Each reading then says whether it is within your target.`}
        />
      )}
      <AppText color={palette.secondaryText}>
        {t`Targets stay on this device and are not synced. They do not change a reading’s category or color.`}
      </AppText>
      {targets && <RemoveTargetsButton />}
    </ScreenFrame>
  );
}
