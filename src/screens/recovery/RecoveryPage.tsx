import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { FooterButton } from '../../components/FooterButton';
import { PageMessage, type PageMessageProps } from '../../components/PageMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useServices } from '../../context/services';
import { returnHome } from '../navigation';

export function RecoveryPage({
  onGoHome = returnHome,
  ...message
}: PageMessageProps & { onGoHome?: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <ScreenFrame
      contentType="text"
      footer={<FooterButton label={t`Go to Home`} onPress={onGoHome} />}
    >
      <PageMessage {...message} />
    </ScreenFrame>
  );
}

export function NotFoundPage(): ReactElement {
  const { t } = useLingui();
  return (
    <RecoveryPage
      icon={Compass}
      title={t`We could not find that page`}
      hint={t`Your readings are not lost.`}
    />
  );
}

/** Each route exports it under this name, so that the stack survives a crash in one screen. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { reportError } = useServices().adapters;
  useEffect(() => reportError('screen.render', error), [error, reportError]);
  const { t } = useLingui();
  return (
    <RecoveryPage
      icon={TriangleAlert}
      title={t`Something went wrong`}
      hint={t`Your saved readings are not lost.`}
      onGoHome={() => {
        returnHome();
        // Home itself may be the screen that crashed.
        void retry();
      }}
    />
  );
}
