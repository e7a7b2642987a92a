import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { FooterButton } from '../../components/FooterButton';
import { PageMessage, type PageMessageProps } from '../../components/PageMessage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { wording } from '../../presentation/wording';
import { returnHome } from '../navigation';

export function RecoveryPage({
  onGoHome = returnHome,
  ...message
}: PageMessageProps & { onGoHome?: () => void }): ReactElement {
  return (
    <ScreenFrame
      contentType="text"
      footer={<FooterButton label={wording.goHome} onPress={onGoHome} />}
    >
      <PageMessage {...message} />
    </ScreenFrame>
  );
}

export function NotFoundPage(): ReactElement {
  return (
    <RecoveryPage
      icon={Compass}
      title={wording.problems.notFoundTitle}
      hint={wording.problems.notFoundHint}
    />
  );
}

/** Each route exports it under this name, so that the stack survives a crash in one screen. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RecoveryPage
      icon={TriangleAlert}
      title={wording.problems.crashTitle}
      hint={wording.problems.crashHint}
      onGoHome={() => {
        returnHome();
        // Home itself may be the screen that crashed.
        void retry();
      }}
    />
  );
}
